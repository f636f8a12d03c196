import { dateText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Column, Fact, Notice, Sheet, Text } from '@/components';
import type { Check } from '../checks';

interface Props {
  check: Check;
  name: string;
  hasReport: boolean;
  onClose: () => void;
}

export function CheckSheet({ check, name, hasReport, onClose }: Props): ReactElement {
  const { title, summary, details, checkedOn, how } = check;
  return (
    <Sheet visible title={title} onClose={onClose}>
      <Column gap={4}>
        <Text variant="small">{summary}</Text>
        {details ? <Text>{details}</Text> : null}
      </Column>
      <Card>
        {checkedOn ? (
          <Column gap={6}>
            <Fact icon="shield-checkmark" colour="success">
              Checked on {dateText(checkedOn)}
            </Fact>
            <Fact icon="eye-outline">{how}</Fact>
          </Column>
        ) : (
          <Fact icon="time-outline" colour="warning">
            We haven't checked this yet. For now, it is {name}'s own word.
          </Fact>
        )}
      </Card>
      {!hasReport && (
        <Notice title="This is not a criminal-record check">
          If you need one, ask {name} to show you a recent one before you book.
        </Notice>
      )}
    </Sheet>
  );
}
