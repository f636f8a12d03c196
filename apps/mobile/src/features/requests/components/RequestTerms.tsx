import {
  calendarDayOf,
  careTypeNames,
  durationText,
  firstNameOf,
  JOB_DESCRIPTION_LENGTH,
  minuteOfDayText,
  rateFor,
  timeText,
  type Family,
  type Regular,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  DateField,
  Fact,
  Field,
  Row,
  Text,
  TextField,
  TimeField,
  type SchemaForm,
} from '@/components';
import { otherZoneName } from '@/features/availability';
import { NeedFields } from '@/features/family';
import { RateField } from '@/features/jobs';
import { CardChooser, type useChosenCard } from '@/features/payments';
import { AddressField } from '@/features/places';
import { useMoney, useNow } from '@/services';
import { useCards } from '@/services/api/endpoints/cards';
import { clockMinutesOf, rateToOffer, sessionOn, type RequestDraft } from '../requestDraft';
import { placesToChooseFrom } from '../requestPlaces';
import { LengthFields } from './LengthFields';
import { PlaceChoice, WHERE } from './PlaceChoice';

interface Props {
  form: SchemaForm<RequestDraft>;
  draft: RequestDraft;
  caregiver: Regular;
  family: Family;
  card: ReturnType<typeof useChosenCard>;
  timeZone: string | undefined;
}

const reachHint = (caregiver: Regular): string | undefined =>
  caregiver.addressInReach === null
    ? `${firstNameOf(caregiver)} works around ${caregiver.town}, too far from your home.`
    : undefined;

function TermFields({ form, draft, caregiver, family, card, timeZone }: Props): ReactElement {
  const zone = timeZone && otherZoneName(timeZone);
  const name = firstNameOf(caregiver);
  const places = placesToChooseFrom(family, caregiver);
  return (
    <>
      <DateField form={form} name="day" label="Date" minimumDate={useNow()} />
      <TimeField form={form} name="startMin" label="Starts at" hint={zone && `In ${zone}.`} />
      <LengthFields form={form} draft={draft} />
      <NeedFields
        form={form}
        dependants={family.dependants}
        offered={caregiver.careTypes}
        onCareType={(careType) => form.setValue('rate', rateToOffer(caregiver, careType))}
      />
      <RateField form={form} asked={rateFor(caregiver, draft.careType)} by={name} />
      {places && (
        <PlaceChoice
          places={places}
          caregiver={caregiver}
          address={draft.address}
          onChange={(address) =>
            form.setValue('address', address, { shouldValidate: true, shouldDirty: true })
          }
        />
      )}
      <AddressField form={form} name="address" label="Address" hint={reachHint(caregiver)} />
      <TextField
        form={form}
        name="description"
        label={`Note to ${name} (optional)`}
        multiline
        limit={JOB_DESCRIPTION_LENGTH}
      />
      <CardChooser card={card} />
    </>
  );
}

function Summary({
  draft,
  caregiver,
  family,
  card,
  timeZone,
  showsAddress,
  onChange,
}: Props & { showsAddress: boolean; onChange: () => void }): ReactElement {
  const { rate } = useMoney();
  const { day, startMin, careType, dependantIds, address } = draft;
  const today = calendarDayOf(useNow(), timeZone);
  const { end } = sessionOn(day || today, draft, timeZone);
  const { lastTime } = caregiver;
  const names = family.dependants
    .filter(({ id }) => dependantIds.includes(id))
    .map(({ name }) => name);
  const cardLabel = useCards().data?.items.find(({ id }) => id === card.cardId)?.label;
  const hasRisen = lastTime?.careType === careType && Number(draft.rate) > Number(lastTime.rate);
  return (
    <Card>
      <Row>
        <Text variant="strong" grow>
          {minuteOfDayText(startMin)} – {timeText(end, timeZone)}
        </Text>
        <Button
          variant="quiet"
          compact
          label="Change"
          spokenLabel="Change the details"
          onPress={onChange}
        />
      </Row>
      <Column gap={6}>
        <Fact icon="people-outline">{`${careTypeNames[careType]} for ${names.join(', ')}`}</Fact>
        {showsAddress && (
          <Fact icon="location-outline">{`${address.street}, ${address.town}`}</Fact>
        )}
        <Fact icon="wallet-outline" colour={hasRisen ? 'warning' : undefined}>
          {`${durationText(clockMinutesOf(draft))} at ${rate(draft.rate)}`}
          {hasRisen && `, up from ${rate(lastTime.rate)} last time`}
        </Fact>
        {cardLabel ? <Fact icon="card-outline">{cardLabel}</Fact> : null}
      </Column>
    </Card>
  );
}

/** All of a request but its day: a summary, until the family wants something else. */
export function RequestTerms(props: Props): ReactElement {
  const { form, draft, caregiver, family } = props;
  const [isChanging, setChanging] = useState(draft.dependantIds.length === 0);
  // A search near another place gave only a town, or the care may not be at home.
  const [asksAddress] = useState(!draft.address);
  if (isChanging) return <TermFields {...props} />;
  const places = placesToChooseFrom(family, caregiver);
  return (
    <>
      {places && (
        <Field form={form} name="address" label={WHERE}>
          {({ value, onChange }) => (
            <PlaceChoice
              places={places}
              caregiver={caregiver}
              address={value}
              onChange={onChange}
            />
          )}
        </Field>
      )}
      <Summary
        {...props}
        showsAddress={!asksAddress && !places}
        onChange={() => setChanging(true)}
      />
      {asksAddress && !places && (
        <AddressField form={form} name="address" label={WHERE} hint={reachHint(caregiver)} />
      )}
    </>
  );
}
