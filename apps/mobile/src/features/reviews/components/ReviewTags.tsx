import {
  isPleased,
  reviewHighlightNames,
  reviewHighlightsFor,
  shortcomingNames,
  shortcomingsFor,
  type CareType,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, type SchemaForm } from '@/components';
import type { ReviewDraft } from '../store';

interface Props {
  form: SchemaForm<ReviewDraft>;
  careType: CareType;
}

/** The question that fits the stars. */
export function ReviewTags({ form, careType }: Props): ReactElement | null {
  const stars = useWatch({ control: form.control, name: 'stars' });
  if (!stars) return null;
  const question = isPleased(stars)
    ? {
        name: 'highlights' as const,
        label: 'What went well? (optional)',
        options: reviewHighlightsFor[careType].map((value) => ({
          value,
          label: reviewHighlightNames[value],
        })),
      }
    : {
        name: 'shortcomings' as const,
        label: 'What went wrong? (optional)',
        options: shortcomingsFor[careType].map((value) => ({
          value,
          label: shortcomingNames[value],
        })),
      };
  return <ChoiceField key={question.name} form={form} multiple {...question} />;
}
