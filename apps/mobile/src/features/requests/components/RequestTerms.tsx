import {
  calendarDayOf,
  careTypeNames,
  durationText,
  firstNameOf,
  instantOn,
  JOB_DESCRIPTION_LENGTH,
  MINUTE_MS,
  minuteOfDayText,
  rateFor,
  shifted,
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
  LengthField,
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
import { placesToChooseFrom, rateToOffer, type RequestDraft } from '../requestDraft';
import { PlaceChoice, WHERE } from './PlaceChoice';

interface Props {
  form: SchemaForm<RequestDraft>;
  draft: RequestDraft;
  caregiver: Regular;
  family: Family;
  card: ReturnType<typeof useChosenCard>;
  timeZone: string | undefined;
}

function TermFields({ form, draft, caregiver, family, card, timeZone }: Props): ReactElement {
  const zone = timeZone && otherZoneName(timeZone);
  const name = firstNameOf(caregiver);
  const places = placesToChooseFrom(family, caregiver);
  return (
    <>
      <DateField form={form} name="day" label="Date" minimumDate={useNow()} />
      <TimeField form={form} name="startMin" label="Starts at" hint={zone && `In ${zone}.`} />
      <LengthField form={form} name="durationMin" label="How long?" />
      <NeedFields
        form={form}
        dependants={family.dependants}
        onCareType={(careType) => form.setValue('rate', rateToOffer(caregiver, careType))}
      />
      <RateField form={form} asked={rateFor(caregiver, draft.careType)} by={name} />
      {places && (
        <PlaceChoice
          places={places}
          address={draft.address}
          onChange={(address) => form.setValue('address', address, { shouldValidate: true })}
        />
      )}
      <AddressField form={form} name="address" label="Address" />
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
  const { day, startMin, durationMin, careType, dependantIds, address } = draft;
  const today = calendarDayOf(useNow(), timeZone);
  const end = shifted(instantOn(day || today, startMin, timeZone), durationMin * MINUTE_MS);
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
          {`${durationText(durationMin)} at ${rate(draft.rate)}`}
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
  // A search near another place gave only a town, or last time was not at home.
  const [asksAddress] = useState(!draft.address);
  if (isChanging) return <TermFields {...props} />;
  const places = placesToChooseFrom(family, caregiver);
  return (
    <>
      {places && (
        <Field form={form} name="address" label={WHERE}>
          {({ value, onChange }) => (
            <PlaceChoice places={places} address={value} onChange={onChange} />
          )}
        </Field>
      )}
      <Summary
        {...props}
        showsAddress={!asksAddress && !places}
        onChange={() => setChanging(true)}
      />
      {asksAddress && !places && <AddressField form={form} name="address" label={WHERE} />}
    </>
  );
}
