import { Command } from 'commander';

export const addressesCommand = new Command('addresses');
