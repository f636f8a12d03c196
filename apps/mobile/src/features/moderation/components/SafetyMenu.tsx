import type { Person, ReportKind } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { IconButton, ItemRow, RowGroup, Sheet } from '@/components';
import { useStack } from '@/navigation';

interface Subject {
  kind: ReportKind;
  subjectId: string;
}

interface Props {
  person: Pick<Person, 'id' | 'displayName'>;
  /** Things of theirs on this screen that can be reported singly. */
  subjects?: readonly Subject[];
}

export function SafetyMenu({ person, subjects = [] }: Props): ReactElement {
  const navigation = useStack();
  const [isOpen, setOpen] = useState(false);
  const personId = person.id;

  function report(subject: Subject): void {
    setOpen(false);
    navigation.navigate('Report', { ...subject, personId });
  }

  function block(): void {
    setOpen(false);
    navigation.navigate('BlockPerson', { personId });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Report or block"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title="Report or block" onClose={() => setOpen(false)}>
        <RowGroup>
          {subjects.map((subject) => (
            <ItemRow
              key={subject.subjectId}
              icon="flag-outline"
              tone="warning"
              title={`Report this ${subject.kind}`}
              onPress={() => report(subject)}
            />
          ))}
          <ItemRow
            icon="flag-outline"
            tone="warning"
            title={`Report ${person.displayName}`}
            onPress={() => report({ kind: 'profile', subjectId: personId })}
          />
          <ItemRow
            icon="ban-outline"
            tone="error"
            title={`Block ${person.displayName}`}
            onPress={block}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
