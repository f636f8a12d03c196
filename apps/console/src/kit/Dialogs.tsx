import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { Field, Form, type FormProps } from './Form';

interface FormDialogProps<Values extends FieldValues> extends Omit<FormProps<Values>, 'onCancel'> {
  title: string;
  /** What will happen, and who will be told. */
  hint?: string;
  onClose(): void;
}

export const showModal = (dialog: HTMLDialogElement | null): void => dialog?.showModal();

/** Open for as long as it is rendered. It calls `onClose` once `onSubmit` has succeeded. */
export function FormDialog<Values extends FieldValues>(
  props: FormDialogProps<Values>
): ReactElement {
  const { title, hint, onClose, onSubmit, ...form } = props;
  return (
    <dialog
      ref={showModal}
      aria-label={title}
      onClose={onClose}
      onCancel={(event) => {
        const isEdited =
          event.target === event.currentTarget &&
          event.currentTarget.querySelector('[data-edited="true"]');
        if (isEdited && !confirm('Discard what you typed?')) event.preventDefault();
      }}
    >
      <header className="stack tight">
        <h2>{title}</h2>
        {hint && <p className="secondary">{hint}</p>}
      </header>
      <Form
        {...form}
        onCancel={onClose}
        onSubmit={(values) => onSubmit(values).then(() => onClose())}
      />
    </dialog>
  );
}

interface ReasonDialogProps extends Pick<
  FormDialogProps<FieldValues>,
  'title' | 'hint' | 'submitLabel' | 'danger' | 'onClose'
> {
  /** The reason's field in the route's contract. */
  rule: z.ZodType<unknown, string>;
  onSubmit(reason: string): Promise<unknown>;
}

export function ReasonDialog({ rule, onSubmit, ...dialog }: ReasonDialogProps): ReactElement {
  return (
    <FormDialog
      {...dialog}
      schema={z.object({ reason: rule })}
      defaults={{ reason: '' }}
      onSubmit={({ reason }) => onSubmit(reason)}
    >
      <Field name="reason" label="Reason" multiline />
    </FormDialog>
  );
}
