import {
  alertKindNames,
  minuteOfDayText,
  type AlertChannel,
  type AlertKind,
  type Me,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup, Section, SwitchRow, toast } from '@/components';
import { useStack } from '@/navigation';
import { useMe } from '@/services';
import { useChangeAccount } from '@/services/api/endpoints/accounts';
import { useChooseAlert } from '@/services/api/endpoints/notifications';

const CHANNELS = {
  sms: {
    heading: 'Text messages',
    hint: (): string =>
      `From ${minuteOfDayText(21 * 60)} to ${minuteOfDayText(8 * 60)} we text only what can't wait.`,
    row: { icon: 'chatbubble-outline', title: 'By text message' },
    address: 'phone',
    setting: 'alertsBySms',
    missing: 'Add a phone number',
    screen: 'ChangePhone',
  },
  mail: {
    heading: 'Email',
    hint: (): string => 'Receipts and security notices always come.',
    row: { icon: 'mail-outline', title: 'By email' },
    address: 'email',
    setting: 'alertsByMail',
    missing: 'Add an email',
    screen: 'ChangeEmail',
  },
} as const;

/** The kinds that can reach this member on this channel, each with what it covers. */
function kindsFor({ role, email }: Me, channel: AlertChannel): [AlertKind, string][] {
  const [isClient, isMail] = [role === 'client', channel === 'mail'];
  const takesAll = isMail || email === null;
  const dayAhead = isClient ? 'A day ahead' : 'A day and an hour ahead';
  const kinds: [AlertKind, string | false][] = [
    [
      'urgent',
      `Cancellations, missed sessions and ${isClient ? 'declined cards' : 'new bookings'}`,
    ],
    ['quick_care', !isClient && 'Families nearby who need someone soon'],
    ['requests', takesAll ? "If you haven't seen them in 5 minutes" : 'If less than a day is left'],
    ['messages', takesAll && 'Once for each chat, after 10 minutes'],
    ['reminders', takesAll ? dayAhead : !isClient && 'An hour ahead'],
    ['visit_reports', isClient && takesAll && 'When a caregiver sends one'],
    ['digest', !isClient && isMail && 'One list each morning'],
  ];
  return kinds.filter((entry): entry is [AlertKind, string] => entry[1] !== false);
}

interface Props {
  channel: AlertChannel;
  wanted: AlertKind[];
}

export function AlertChannelGroup({ channel, wanted }: Props): ReactElement {
  const { heading, hint, row, address, setting, missing, screen } = CHANNELS[channel];
  const me = useMe();
  const { navigate } = useStack();
  const change = useChangeAccount();
  const choose = useChooseAlert();
  const kinds = me[address] && me[setting] ? kindsFor(me, channel) : [];
  return (
    <Section title={heading} hint={hint()}>
      <RowGroup>
        {me[address] ? (
          <SwitchRow
            {...row}
            subtitle={me[address]}
            value={me[setting]}
            onChange={(isOn) =>
              change.mutateAsync({ body: { [setting]: isOn } }).catch(toast.error)
            }
          />
        ) : (
          <ItemRow {...row} subtitle={missing} onPress={() => navigate(screen)} />
        )}
        {kinds.map(([kind, covers]) => (
          <SwitchRow
            key={kind}
            title={alertKindNames[kind]}
            subtitle={covers}
            value={wanted.includes(kind)}
            onChange={(isOn) =>
              choose.mutateAsync({ body: { channel, kind, wanted: isOn } }).catch(toast.error)
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
