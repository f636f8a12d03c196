import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import { useId, type InputHTMLAttributes, type ReactElement, type ReactNode } from 'react';
import {
  FormProvider,
  useForm,
  useFormContext,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';
import { Refused } from '@/api/client';
import { Button } from './Button';

export interface FormProps<Values extends FieldValues> {
  schema: z.ZodType<unknown, Values>;
  defaults?: DefaultValues<NoInfer<Values>>;
  submitLabel: string;
  danger?: boolean;
  /** Gets the values in wire form. If it rejects, the form stays and shows why. */
  onSubmit(values: Values): Promise<unknown>;
  onCancel?(): void;
  children?: ReactNode;
}

export function Form<Values extends FieldValues>(props: FormProps<Values>): ReactElement {
  const { schema, defaults, submitLabel, danger, onSubmit, onCancel, children } = props;
  const form = useForm<Values>({
    resolver: zodResolver(schema, undefined, { raw: true }),
    defaultValues: defaults,
  });
  const { errors, isSubmitting, isDirty } = form.formState;
  const uploads = useIsMutating({
    predicate: ({ state }) => Boolean((state.variables as { file?: File } | undefined)?.file),
  });
  const isBusy = isSubmitting || uploads > 0;

  function showRefusal(error: Error): void {
    const fields = Object.entries((error instanceof Refused && error.problem.fields) || {});
    const ours = fields.filter(([name]) => name in form.getValues());
    for (const [name, message] of ours) form.setError(name as Path<Values>, { message });
    if (ours.length === 0) form.setError('root', { message: error.message });
  }

  return (
    <FormProvider {...form}>
      <form
        className="stack"
        noValidate
        data-edited={isDirty}
        onSubmit={form.handleSubmit((values) => onSubmit(values).catch(showRefusal))}
        onKeyDown={({ key, ctrlKey, metaKey, currentTarget }) => {
          if (key === 'Enter' && (ctrlKey || metaKey) && !isBusy) currentTarget.requestSubmit();
        }}
      >
        {children}
        {errors.root && (
          <p className="refusal" role="alert">
            {errors.root.message}
          </p>
        )}
        <div className="row end">
          {onCancel && <Button onClick={onCancel}>Cancel</Button>}
          <Button type="submit" look={danger ? 'danger' : 'main'} busy={isBusy}>
            {submitLabel}
          </Button>
        </div>
      </form>
    </FormProvider>
  );
}

interface FieldProps extends InputHTMLAttributes<HTMLElement> {
  name: string;
  label: string;
  hint?: string;
  multiline?: boolean;
  /** Makes it a choice among these values and their labels. */
  options?: Record<string, string>;
}

/** An input of the Form around it. */
export function Field({
  name,
  label,
  hint,
  multiline,
  options,
  ...input
}: FieldProps): ReactElement {
  const id = useId();
  const { register, getFieldState } = useFormContext();
  const { error } = getFieldState(name, useFormState({ name }));
  const control = {
    id,
    'aria-invalid': Boolean(error),
    'aria-describedby': `${id}-note`,
    ...input,
    ...register(name),
  };
  const TextControl = multiline ? 'textarea' : 'input';
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {options ? (
        <select {...control}>
          {Object.entries(options).map(([value, text]) => (
            <option key={value} value={value}>
              {text}
            </option>
          ))}
        </select>
      ) : (
        <TextControl {...control} />
      )}
      <p id={`${id}-note`} className="caption" role={error && 'alert'}>
        {error?.message ?? hint}
      </p>
    </div>
  );
}
