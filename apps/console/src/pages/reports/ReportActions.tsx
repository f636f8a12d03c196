import {
  contentRuleNames,
  memberOperatorRoutes,
  moderationReason,
  reportRoutes,
  type RouteReply,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Field, FormDialog, ReasonDialog, useAction, useRead } from '@/kit';
import { StandingButton } from '../members/StandingButton';

type Report = RouteReply<typeof reportRoutes.read>;

function removalHint({ kind, restorable }: Report): string {
  return [
    kind === 'review' && 'A bad rating alone is no reason to remove a review.',
    kind === 'profile' &&
      'This clears the headline and bio, and hides the profile until they are rewritten.',
    'The author is told the rule and your reason.',
    restorable ? 'You can restore it later.' : "This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
}

export function ReportActions({ report }: { report: Report }): ReactElement {
  const { id, kind, status, removable, restorable } = report;
  const [dialog, setDialog] = useState<'remove' | 'dismiss' | 'restore'>();
  const removal = useAction(reportRoutes.remove, `The ${kind} was removed`);
  const dismissal = useAction(reportRoutes.dismiss, 'The report was dismissed');
  const restoration = useAction(reportRoutes.restore, `The ${kind} was restored`);
  const author = useRead(memberOperatorRoutes.read, { params: { id: report.author.id } }).data;
  const params = { id };
  const onClose = (): void => setDialog(undefined);
  return (
    <>
      {status === 'open' && removable && (
        <Button look="danger" shortcut="r" onClick={() => setDialog('remove')}>
          Remove
        </Button>
      )}
      {status === 'open' && (
        <Button shortcut="d" onClick={() => setDialog('dismiss')}>
          Dismiss
        </Button>
      )}
      {status === 'removed' && restorable && (
        <Button onClick={() => setDialog('restore')}>Restore</Button>
      )}
      {/* A review may be a warning, and the one who reports it is often the one it warns of. */}
      {author && kind !== 'review' && <StandingButton member={author} named />}
      {dialog === 'remove' && (
        <FormDialog
          title={`Remove this ${kind}?`}
          hint={removalHint(report)}
          schema={reportRoutes.remove.body}
          defaults={{ rule: report.reason === 'other' ? undefined : report.reason, reason: '' }}
          submitLabel={`Remove ${kind}`}
          danger
          onSubmit={(body) => removal.mutateAsync({ params, body })}
          onClose={onClose}
        >
          <Field
            name="rule"
            label="Rule it breaks"
            options={{ '': 'Choose a rule', ...contentRuleNames }}
          />
          <Field name="reason" label="Reason" multiline />
        </FormDialog>
      )}
      {dialog === 'dismiss' && (
        <ReasonDialog
          title="Dismiss this report?"
          hint={`${report.automatic ? 'The same text is not flagged again.' : 'The sender is told that it is closed.'} Only operators see your reason.`}
          rule={moderationReason.shape.reason}
          submitLabel="Dismiss report"
          onSubmit={(reason) => dismissal.mutateAsync({ params, body: { reason } })}
          onClose={onClose}
        />
      )}
      {dialog === 'restore' && (
        <ReasonDialog
          title={`Restore this ${kind}?`}
          hint="It shows again at once and its author is told. Only operators see your reason."
          rule={moderationReason.shape.reason}
          submitLabel={`Restore ${kind}`}
          onSubmit={(reason) => restoration.mutateAsync({ params, body: { reason } })}
          onClose={onClose}
        />
      )}
    </>
  );
}
