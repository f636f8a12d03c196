import { memberFileRoutes, type Person } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button, Field, FormDialog, Quote, Section, useAction, usePages, type ItemOf } from '@/kit';
import { Entries, writtenText } from './Entries';

const { notes, addNote, removeNote } = memberFileRoutes;

export function AddNoteButton({ member: { id, displayName } }: { member: Person }): ReactElement {
  const [isWriting, setIsWriting] = useState(false);
  const adding = useAction(addNote, 'The note is kept');
  return (
    <>
      <Button onClick={() => setIsWriting(true)}>Add a note</Button>
      {isWriting && (
        <FormDialog
          title={`A note on ${displayName}`}
          hint="Only operators see it. It is erased with this account, so leave out other members' details."
          schema={addNote.body}
          defaults={{ text: '' }}
          submitLabel="Keep note"
          onSubmit={(body) => adding.mutateAsync({ params: { id }, body })}
          onClose={() => setIsWriting(false)}
        >
          <Field name="text" label="Note" multiline />
        </FormDialog>
      )}
    </>
  );
}

export function Notes({ memberId }: { memberId: string }): ReactElement {
  const list = usePages(notes, { params: { id: memberId }, query: { limit: 5 } });
  const removal = useAction(removeNote, 'The note is removed');
  const [unwanted, setUnwanted] = useState<ItemOf<typeof notes>>();
  return (
    <Section title="Notes">
      <Entries list={list} none="No operator has kept a note.">
        {(note) => (
          <>
            <Quote>{note.text}</Quote>
            <div className="row spread">
              <p className="caption">
                {note.operatorName} · {writtenText(note.createdAt)}
              </p>
              <Button look="quiet" onClick={() => setUnwanted(note)}>
                Remove
              </Button>
            </div>
          </>
        )}
      </Entries>
      {unwanted && (
        <FormDialog
          title="Remove this note?"
          schema={z.object({})}
          defaults={{}}
          submitLabel="Remove note"
          danger
          onSubmit={() => removal.mutateAsync({ params: { id: unwanted.id } })}
          onClose={() => setUnwanted(undefined)}
        >
          <Quote>{unwanted.text}</Quote>
        </FormDialog>
      )}
    </Section>
  );
}
