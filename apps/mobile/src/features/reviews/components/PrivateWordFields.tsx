import { firstNameOf, isFormerMember, REVIEW_TEXT_LIMIT } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import {
  ItemRow,
  RowGroup,
  Section,
  TextField,
  type FieldOf,
  type Glyph,
  type SchemaForm,
} from '@/components';
import type { SessionToReview } from '@/services/api/endpoints/reviews';
import type { ReviewDraft } from '../store';

/** A row until it is wanted, which keeps the form short. */
function FoldedField({ icon, ...field }: FieldOf<ReviewDraft> & { icon: Glyph }): ReactElement {
  const [hadText] = useState(() => Boolean(field.form.getValues(field.name)));
  const [isOpened, setOpened] = useState(false);
  if (hadText || isOpened) {
    return <TextField {...field} multiline autoFocus={isOpened} limit={REVIEW_TEXT_LIMIT} />;
  }
  return (
    <RowGroup>
      <ItemRow
        icon={icon}
        title={field.label}
        subtitle={field.hint}
        onPress={() => setOpened(true)}
      />
    </RowGroup>
  );
}

interface Props {
  form: SchemaForm<ReviewDraft>;
  session: SessionToReview;
}

export function PrivateWordFields({ form, session: { caregiver, review } }: Props): ReactElement {
  return (
    <Section title="In private" hint="Optional, and never shown to other families.">
      {!isFormerMember(caregiver) && (
        <FoldedField
          form={form}
          name="privateNote"
          icon="lock-closed-outline"
          label={`A note for ${firstNameOf(caregiver)}`}
          hint="Thanks, or a tip for next time."
        />
      )}
      {review?.wordToOperators ? (
        <RowGroup>
          <ItemRow
            icon="shield-checkmark-outline"
            title="Sent to our team"
            subtitle={review.wordToOperators}
          />
        </RowGroup>
      ) : (
        <FoldedField
          form={form}
          name="wordToOperators"
          icon="shield-outline"
          label="A word to our team"
          hint="The caregiver never sees it."
        />
      )}
    </Section>
  );
}
