import { firstNameOf, type Person, type SessionStatus } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { IconTile, ItemRow, Loaded, Outcome, RowGroup } from '@/components';
import { useLeadsTo, useStack } from '@/navigation';
import { useCareSession } from '@/services/api/endpoints/sessions';

const ENDINGS: Partial<Record<SessionStatus, string>> = {
  completed: 'This care has ended',
  missed: "The caregiver didn't check in",
  cancelled: 'This booking was cancelled',
};

interface Props {
  caregiver: Person;
  sessionId: string;
}

/** An accepted request, which from then on follows its session. */
export function Hired({ caregiver, sessionId }: Props): ReactElement {
  const { navigate } = useStack();
  const reading = useCareSession({ params: { id: sessionId } });
  const canViewProfile = reading.data?.canViewProfile;
  useLeadsTo(
    ['SessionDetail', { sessionId }],
    canViewProfile && ['CaregiverProfile', { caregiverId: caregiver.id }]
  );
  return (
    <>
      <Loaded query={reading}>
        {({ status }) => {
          const ending = ENDINGS[status];
          return ending ? (
            <Outcome
              mark={<IconTile icon="calendar-outline" tone="neutral" size={72} />}
              title={ending}
            >
              The session shows what happened, and what became of your payment.
            </Outcome>
          ) : (
            <Outcome title={`${firstNameOf(caregiver)} is booked`}>
              They have your address and care notes. You're only charged after the care.
            </Outcome>
          );
        }}
      </Loaded>
      {canViewProfile && (
        <RowGroup>
          <ItemRow
            face={caregiver}
            title={caregiver.displayName}
            subtitle="See their profile and reviews"
            onPress={() => navigate('CaregiverProfile', { caregiverId: caregiver.id })}
          />
        </RowGroup>
      )}
    </>
  );
}
