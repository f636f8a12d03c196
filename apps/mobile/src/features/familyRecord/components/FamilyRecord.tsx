import { countText, monthText, type FamilyRecordFacts } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Column, Fact, ItemRow, Notice, Sheet } from '@/components';
import { isWithheld, useHasConnection } from '@/services';
import { useFamilyRecord } from '@/services/api/endpoints/familyRecords';
import { GUTTER, themed } from '@/theme';

const paidText = ({ sessionsPaid }: FamilyRecordFacts): string =>
  sessionsPaid > 0 ? `${countText(sessionsPaid, 'session')} paid` : 'No sessions paid yet';

const sinceText = ({ memberSince }: FamilyRecordFacts): string =>
  `Member since ${monthText(memberSince, 'long')}`;

function contactText({ emailConfirmed, phoneConfirmed }: FamilyRecordFacts): string {
  if (emailConfirmed) return phoneConfirmed ? 'Email and phone confirmed' : 'Email confirmed';
  return phoneConfirmed ? 'Phone confirmed' : 'Email and phone not confirmed';
}

/** What is counted of a family, as lines for a card. It reads them itself. */
export function FamilyRecord({ clientId }: { clientId: string }): ReactElement | null {
  const { data: record, error } = useFamilyRecord({ params: { id: clientId } });
  const isOnline = useHasConnection();
  if (!record) {
    if (error && isWithheld(error)) return null;
    return (
      <Fact icon="time-outline">
        {error || !isOnline ? "The family's record hasn't loaded." : "Loading the family's record"}
      </Fact>
    );
  }
  const { sessionsPaid, returningCaregivers, lateCancellations, line } = record;
  const isConfirmed = record.emailConfirmed || record.phoneConfirmed;
  return (
    <Column gap={8}>
      <Fact icon="person-outline">{sinceText(record)}</Fact>
      <Fact icon={isConfirmed ? 'shield-checkmark-outline' : 'shield-outline'}>
        {contactText(record)}
      </Fact>
      <Fact icon="wallet-outline">{paidText(record)}</Fact>
      {returningCaregivers > 0 && (
        <Fact icon="repeat">{countText(returningCaregivers, 'caregiver')} came back</Fact>
      )}
      {sessionsPaid + lateCancellations > 0 && (
        <Fact icon="calendar-outline" colour={lateCancellations > 0 ? 'warning' : undefined}>
          {lateCancellations > 0
            ? countText(lateCancellations, 'late cancellation')
            : 'No late cancellations'}{' '}
          in 12 months
        </Fact>
      )}
      {line && (
        <Notice tone="success" icon="heart">
          {line}
        </Notice>
      )}
    </Column>
  );
}

/** One row across the top of a chat, which opens the whole record. */
export function FamilyRecordStrip({ clientId }: { clientId: string }): ReactElement | null {
  const styles = useStyles();
  const record = useFamilyRecord({ params: { id: clientId } }).data;
  const [isOpen, setOpen] = useState(false);
  if (!record) return null;
  return (
    <Column gap={0} style={styles.band}>
      <ItemRow
        icon="home-outline"
        title={paidText(record)}
        subtitle={sinceText(record)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title="This family's record" onClose={() => setOpen(false)}>
        <FamilyRecord clientId={clientId} />
      </Sheet>
    </Column>
  );
}

const useStyles = themed(({ card, outline }) => ({
  band: {
    paddingHorizontal: GUTTER,
    backgroundColor: card,
    borderColor: outline,
    borderBottomWidth: 1,
  },
}));
