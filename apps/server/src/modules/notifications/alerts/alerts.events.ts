import { DomainEvent } from '#platform';
import type { AlertChoice } from './alert-choice.entity';

export const alertChosen = new DomainEvent<AlertChoice>();
