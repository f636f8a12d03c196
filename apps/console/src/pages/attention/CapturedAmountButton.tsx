import { moneyOperatorRoutes } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Field, FormDialog, useAction } from '@/kit';

export function CapturedAmountButton({ id }: { id: string }): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const action = useAction(moneyOperatorRoutes.recordCapture, 'Amount recorded');
  return (
    <>
      <Button look="main" onClick={() => setAsking(true)}>
        Enter the amount
      </Button>
      {isAsking && (
        <FormDialog
          title="How much was captured?"
          hint="It is booked as taken from the client's card, which can't be undone."
          submitLabel="Record amount"
          schema={moneyOperatorRoutes.recordCapture.body}
          defaults={{ amount: '', reason: '' }}
          onSubmit={(body) => action.mutateAsync({ params: { id }, body })}
          onClose={() => setAsking(false)}
        >
          <Field name="amount" label="Amount" inputMode="decimal" />
          <Field name="reason" label="Where you found it" multiline />
        </FormDialog>
      )}
    </>
  );
}
