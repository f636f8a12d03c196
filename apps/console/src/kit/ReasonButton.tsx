import type { Route } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import type { Sent } from '@/api/client';
import { useAction } from '@/api/hooks';
import { Button } from './Button';
import { ReasonDialog } from './Dialogs';

type ReasonedRoute = Route & { body: { shape: { reason: z.ZodType<unknown, string> } } };

interface Props<R extends ReasonedRoute> {
  route: R;
  id: string;
  /** What the request carries besides the reason. */
  fields?: Omit<z.input<R['body']>, 'reason'>;
  label: string;
  title: string;
  hint: string;
  submitLabel: string;
  done: string;
  danger?: boolean;
  /** It is the likeliest of a panel's actions. */
  main?: boolean;
}

/** An action that can't be undone, so it first says what will happen and asks why. */
export function ReasonButton<R extends ReasonedRoute>(props: Props<R>): ReactElement {
  const { route, id, fields, label, done, main, ...dialog } = props;
  // Kept from the click, so that a reload behind the dialog can't change what was agreed to.
  const [asked, setAsked] = useState<Pick<Props<R>, 'fields' | 'title'>>();
  const action = useAction(route, done);
  return (
    <>
      <Button
        look={dialog.danger ? 'danger' : main ? 'main' : 'plain'}
        onClick={() => setAsked({ fields, title: dialog.title })}
      >
        {label}
      </Button>
      {asked && (
        <ReasonDialog
          {...dialog}
          title={asked.title}
          rule={route.body.shape.reason}
          onSubmit={(reason) =>
            action.mutateAsync({ params: { id }, body: { ...asked.fields, reason } } as Sent<R>)
          }
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
