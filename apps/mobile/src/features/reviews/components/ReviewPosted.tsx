import { firstNameOf, isFormerMember, isPleased } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Notice, Outcome, Row, Screen, Stars } from '@/components';
import { SessionExtras } from '@/features/extras';
import { BookSheet } from '@/features/requests';
import { useStack } from '@/navigation';
import { useDisputeStatus } from '@/services/api/endpoints/disputes';
import type { SessionToReview } from '@/services/api/endpoints/reviews';

interface Props {
  session: SessionToReview;
  isEdit: boolean;
}

export function ReviewPosted({ session, isEdit }: Props): ReactElement {
  const navigation = useStack();
  const { id, caregiver } = session;
  const [isBooking, setBooking] = useState(false);
  const canDispute = useDisputeStatus({ params: { id } }).data?.canOpen;
  const stars = session.review?.stars ?? 0;
  const offersBooking = isPleased(stars) && session.canBookAgain;
  const footer = (
    <>
      {offersBooking && <Button label="Book again" onPress={() => setBooking(true)} />}
      <Button
        variant={offersBooking ? 'quiet' : 'primary'}
        label="Done"
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column justify="center" style={styles.thanks}>
        <Outcome title={isEdit ? 'Review updated' : 'Review posted'}>
          {isFormerMember(caregiver)
            ? "Thank you. This caregiver has left Tendnest, so other families won't see it."
            : `Thank you. Other families can now read it on ${firstNameOf(caregiver)}'s profile.`}
        </Outcome>
        <Row justify="center">
          <Stars value={stars} size={24} />
        </Row>
      </Column>
      {!isPleased(stars) && canDispute && (
        <Notice
          tone="warning"
          title="Did something go wrong?"
          action={{
            label: 'Report a problem',
            onPress: () => navigation.replace('Dispute', { sessionId: id }),
          }}
        >
          {session.review?.wordToOperators
            ? "Our team has your private word. If it's about the payment, report that too."
            : "A review doesn't reach our team. If it's about safety or money, tell us too."}
        </Notice>
      )}
      <SessionExtras sessionId={id} />
      {isBooking && <BookSheet caregiverId={caregiver.id} onClose={() => setBooking(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ thanks: { flexGrow: 1 } });
