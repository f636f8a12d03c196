import {
  centsToDecimal,
  durationText,
  MOST_EXTRA_MINUTES,
  type ExtrasOfSession,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Labelled, Stepper } from '@/components';
import { useMoney } from '@/services';
import { timePrice } from '../timePrice';

export const MINUTES_STEP = 5;

interface Props {
  extras: ExtrasOfSession;
  min: number;
  value: number;
  onChange: (minutes: number) => void;
}

export function MinutesStepper({ extras, ...stepper }: Props): ReactElement {
  const { money } = useMoney();
  const late =
    extras.lateMinutes > 0 ? `Check-out was ${durationText(extras.lateMinutes)} late. ` : '';
  return (
    <Labelled label="Add time" hint={`${late}The rate is ${money(extras.rate)} an hour.`}>
      <Stepper
        {...stepper}
        label="Extra time"
        max={MOST_EXTRA_MINUTES}
        step={MINUTES_STEP}
        describe={(minutes) =>
          minutes > 0
            ? `${durationText(minutes)} · ${money(centsToDecimal(timePrice(extras, minutes)))}`
            : 'None'
        }
      />
    </Labelled>
  );
}
