import { useState, type ReactElement } from 'react';
import { IconButton, ItemRow, RowGroup, Sheet } from '@/components';
import { signOut } from '@/services';

/** The ways out for someone who has no role yet, and so no Settings. */
export function NewcomerMenu({ onDelete }: { onDelete: () => void }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const closeAnd = (act: () => unknown) => (): void => {
    setOpen(false);
    act();
  };
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Your account" onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title="Your account" onClose={() => setOpen(false)}>
        <RowGroup>
          <ItemRow
            icon="log-out-outline"
            tone="neutral"
            title="Sign out"
            onPress={closeAnd(signOut)}
          />
          <ItemRow
            icon="trash-outline"
            tone="error"
            title="Delete this account"
            onPress={closeAnd(onDelete)}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
