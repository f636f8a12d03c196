import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { BelowFold, IconButton, Loaded, Screen } from '@/components';
import { isAskedToStay, SessionExtras } from '@/features/extras';
import { ChangeOptions, OpenProposal } from '@/features/changes';
import { CareSheet } from '@/features/family';
import { SafetyMenu } from '@/features/moderation';
import { BookingCardRow } from '@/features/payments';
import { useLeadsTo, type PropsOf } from '@/navigation';
import { useMe } from '@/services';
import { useDisputeStatus } from '@/services/api/endpoints/disputes';
import { useExtras } from '@/services/api/endpoints/extras';
import { useCareSession } from '@/services/api/endpoints/sessions';
import { AfterCare } from '../components/AfterCare';
import { AttendanceBar, AttendanceDone, AttendanceProblem } from '../components/AttendanceBar';
import { AttendanceRecord } from '../components/AttendanceRecord';
import { careSheetLeads, Household } from '../components/Household';
import { SessionActions } from '../components/SessionActions';
import { SessionHeading } from '../components/SessionHeading';
import { SessionNotices } from '../components/SessionNotices';
import { SessionPayment } from '../components/SessionPayment';
import { useAttendance } from '../hooks/useAttendance';

export function SessionDetailScreen({ route, navigation }: PropsOf<'SessionDetail'>): ReactElement {
  const params = { id: route.params.sessionId };
  const { role } = useMe();
  const reading = useCareSession({ params });
  const disputeStatus = useDisputeStatus({ params }).data;
  const extras = useExtras({ params }).data;
  const extrasLead = role === 'caregiver' && extras !== undefined && isAskedToStay(extras);
  const person = reading.data?.person;
  useLeadsTo(person && ['Chat', { personId: person.id }]);
  const page = useRef<ScrollView>(null);
  const step = useAttendance(params.id, reading.data?.status, () =>
    page.current?.scrollTo({ y: 0, animated: false })
  );
  // The key keeps a half-filled sheet open when the section changes place.
  const extrasSection = (
    <SessionExtras
      key="extras"
      sessionId={params.id}
      isCharged={reading.data?.paymentStatus === 'captured'}
    />
  );

  return (
    <Screen
      title="Session"
      refreshable
      actions={
        person && (
          <>
            <IconButton
              icon="chatbubble-outline"
              label={`Message ${person.displayName}`}
              onPress={() => navigation.navigate('Chat', { personId: person.id })}
            />
            <SafetyMenu person={person} />
          </>
        )
      }
      scrollRef={page}
      footer={
        role === 'caregiver' &&
        reading.data?.isOpen && <AttendanceBar session={reading.data} step={step} />
      }
    >
      <Loaded query={reading}>
        {(session) => (
          <>
            <AttendanceDone step={step} />
            <AttendanceProblem step={step} />
            <SessionNotices session={session} dispute={disputeStatus?.dispute} />
            <OpenProposal session={session} />
            {extrasLead && extrasSection}
            {careSheetLeads(role, session) && <CareSheet household={session.household} />}
            <SessionHeading session={session} />
            <AfterCare session={session} />
            {!extrasLead && extrasSection}
            <AttendanceRecord session={session} />
            {role === 'caregiver' && <Household session={session} />}
            {session.account && <SessionPayment session={session} account={session.account} />}
            {session.card && session.isOpen && (
              <BookingCardRow bookingId={session.bookingId} card={session.card} />
            )}
            <BelowFold>
              <ChangeOptions session={session} />
              <SessionActions session={session} canDispute={disputeStatus?.canOpen} />
              {role === 'client' && <Household session={session} />}
            </BelowFold>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
