import {
  durationText,
  extraStanding,
  extraText,
  withFallback,
  type ExtrasPhase,
  type SessionExtra,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Column, IconTile, Ornament, Pill, Row, Text, toast } from '@/components';
import { PhotoViewer } from '@/features/media';
import { haptics, useMe, useMoney } from '@/services';
import { useApproveExtra, useDeclineExtra } from '@/services/api/endpoints/extras';

const GLYPHS = withFallback(
  {
    time: 'time-outline',
    expense: 'receipt-outline',
    tip: 'heart-outline',
    care: 'checkmark-done-outline',
  },
  'add'
);

interface Props {
  extra: SessionExtra;
  phase: ExtrasPhase;
  isCharged?: boolean;
}

function Answers({ extra, phase, isCharged }: Props): ReactElement {
  const { role } = useMe();
  const { money } = useMoney();
  const approval = useApproveExtra();
  const refusal = useDeclineExtra();
  const params = { id: extra.id };
  const isOwn = extra.askedBy === role;
  const no = isOwn ? 'Withdraw' : 'Decline';
  const price = money(extra.amount);
  const confirmCare = isCharged ? 'Yes, it took place' : `Yes, pay ${price}`;
  const clientsYes = phase === 'missed' ? confirmCare : `Agree to ${price}`;
  const yes = role === 'client' ? clientsYes : `Stay ${durationText(extra.minutes ?? 0)} more`;
  return (
    <>
      <Button
        variant="secondary"
        compact
        grow
        label={no}
        spokenLabel={`${no} ${extra.note || extraText(extra)}`}
        busy={refusal.isPending}
        onPress={() => refusal.mutateAsync({ params }).catch(toast.error)}
      />
      {/* After the session, the family's one payment approves them all. */}
      {!isOwn && phase !== 'after' && (
        <Button
          compact
          grow
          label={yes}
          busy={approval.isPending}
          onPress={() =>
            approval
              .mutateAsync({ params, body: { expectedCost: extra.amount } })
              .then(() => haptics.success(), toast.error)
          }
        />
      )}
    </>
  );
}

export function ExtraRow({ extra, phase, isCharged }: Props): ReactElement {
  const { money } = useMoney();
  const [isViewing, setViewing] = useState(false);
  const { kind, note, photoUrl, status } = extra;
  return (
    <Column>
      <Row gap={12} align="flex-start" accessible>
        <Ornament>
          <IconTile icon={GLYPHS[kind]} size={36} />
        </Ornament>
        <Column gap={4} grow>
          <Row justify="space-between" wrap>
            <Text variant="strong">{extraText(extra)}</Text>
            <Text variant="strong">{money(extra.amount)}</Text>
          </Row>
          <Row wrap>
            <Pill {...extraStanding(extra)} />
            {note ? <Text variant="small">{note}</Text> : null}
          </Row>
        </Column>
      </Row>
      {(photoUrl !== null || status === 'pending') && (
        <Row wrap>
          {photoUrl !== null && (
            <Button
              variant="secondary"
              compact
              grow
              label="See photo"
              onPress={() => setViewing(true)}
            />
          )}
          {status === 'pending' && <Answers extra={extra} phase={phase} isCharged={isCharged} />}
        </Row>
      )}
      {isViewing && photoUrl !== null && (
        <PhotoViewer photos={[{ url: photoUrl }]} isPrivate onClose={() => setViewing(false)} />
      )}
    </Column>
  );
}
