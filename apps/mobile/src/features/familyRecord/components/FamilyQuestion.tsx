import {
  FAMILY_TAGS,
  familyTagNames,
  nearDayText,
  type FamilyTag,
  type OpenFamilyQuestion,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Chips,
  Column,
  Fact,
  IconButton,
  Labelled,
  Row,
  Text,
  toast,
} from '@/components';
import { useStack } from '@/navigation';
import { useNow } from '@/services';
import {
  useAnswerFamilyQuestion,
  useFamilyQuestions,
  useSkipFamilyQuestion,
} from '@/services/api/endpoints/familyRecords';
import { useAnswerDrafts, type AnswerDraft } from '../store';

const QUESTION = 'Would you work here again?';
const ANSWERS = [
  { value: true, label: 'Yes', icon: 'thumbs-up-outline' },
  { value: false, label: 'No', icon: 'thumbs-down-outline' },
] as const;
const TAGS = FAMILY_TAGS.map((value) => ({ value, label: familyTagNames[value] }));

function QuestionCard({ id, family, start, timeZone }: OpenFamilyQuestion): ReactElement {
  const stack = useStack();
  const now = useNow();
  const answering = useAnswerFamilyQuestion();
  const skipping = useSkipFamilyQuestion();
  const draft = useAnswerDrafts((drafts) => drafts[id]);
  const params = { id };
  const keep = (answer: AnswerDraft): void => useAnswerDrafts.setState({ [id]: answer });
  const forget = (): void => useAnswerDrafts.setState({ [id]: undefined });

  function thank(): void {
    forget();
    toast.success('Thank you. Your answer stays private.');
  }

  return (
    <Card>
      <Row align="flex-start">
        <Column gap={2} grow accessible>
          <Text variant="strong">{QUESTION}</Text>
          <Text variant="small">{`${family.displayName} · ${nearDayText(start, timeZone, now)}`}</Text>
        </Column>
        <IconButton
          icon="close"
          colour="caption"
          label="Skip this question"
          onPress={() => skipping.mutateAsync({ params }).then(forget, toast.error)}
        />
      </Row>
      <Row justify="space-between" wrap>
        <Chips<boolean>
          label={QUESTION}
          options={ANSWERS}
          value={draft?.wouldReturn}
          onChange={(wouldReturn) => keep({ wouldReturn, tags: draft?.tags ?? [] })}
        />
        <Button
          variant="quiet"
          compact
          label="I felt unsafe"
          onPress={() =>
            stack.navigate('Report', { kind: 'session', subjectId: id, personId: family.id })
          }
        />
      </Row>
      {draft && (
        <>
          <Labelled label="What was true? (optional)">
            <Chips<FamilyTag>
              multiple
              label="What was true?"
              options={TAGS}
              value={draft.tags}
              onChange={(tags) => keep({ ...draft, tags })}
            />
          </Labelled>
          <Button
            compact
            label="Send my answer"
            onPress={() => answering.mutateAsync({ params, body: draft }).then(thank, toast.error)}
          />
        </>
      )}
      <Fact icon="lock-closed-outline">
        Nobody sees your answer. Only praise from several caregivers ever shows.
      </Fact>
    </Card>
  );
}

/** The caregiver's open question about this session, or else her latest. */
export function useFamilyQuestion(sessionId?: string): OpenFamilyQuestion | undefined {
  return useFamilyQuestions().data?.items.find(({ id }) => !sessionId || id === sessionId);
}

export function FamilyQuestion({ sessionId }: { sessionId?: string }): ReactElement | null {
  const question = useFamilyQuestion(sessionId);
  return question ? <QuestionCard key={question.id} {...question} /> : null;
}
