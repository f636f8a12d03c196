import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import {
  isWaitingToHear,
  messageOf,
  noteEdit,
  reportCrash,
  RequestFailure,
  useIsWaitingToHear,
  useSender,
} from '@/services';
import { confirmDiscard, toast } from '../overlays/store';

interface Setup<Values> {
  defaultValues: DefaultValues<Values>;
  /** Gets valid values in wire form. Whatever it rejects with is shown on the form. */
  onSubmit: (values: Values) => unknown;
  /** Gets the values at each change, and nothing once they are saved. Leaving then loses nothing. */
  keepDraft?: (values: Values | undefined) => void;
  /** Turn off where nothing worth keeping is typed. */
  askBeforeLeaving?: boolean;
}

export type SchemaForm<Values extends FieldValues> = ReturnType<
  typeof useForm<Values, unknown, Values>
> & {
  submit: () => Promise<void>;
  /** Puts the form back as it was, asking first if that loses anything. False if refused. */
  discard: () => Promise<boolean>;
  /** The fields that are on screen to show their own errors. */
  shownFields: Set<string>;
};

export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  { defaultValues, onSubmit, keepDraft, askBeforeLeaving = !keepDraft }: Setup<NoInfer<Values>>
): SchemaForm<Values> {
  const navigation = useNavigation();
  const [shownFields] = useState(() => new Set<string>());
  const isSending = useRef(false);
  const form = useForm<Values, unknown, Values>({
    defaultValues,
    resolver: zodResolver(schema, undefined, { raw: true }),
  });
  const { isDirty, isSubmitting } = form.formState;
  const isWaiting = useIsWaitingToHear();

  const { onScreen: screen, isPresent } = useSender();
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          // Only a change to a field names one; the reset after saving does not.
          if (!name) return;
          keepDraft?.({ ...values });
          if (isSending.current) noteEdit(screen);
        },
      }),
    [subscribe, screen, keepDraft]
  );

  async function send(values: Values): Promise<void> {
    try {
      await onSubmit(values);
      keepDraft?.(undefined);
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      if (!(error instanceof RequestFailure)) reportCrash(error);
      if (!isPresent.getState()) return toast.error(error);
      const fields = Object.entries(error instanceof RequestFailure ? error.fields : {});
      fields.forEach(([name, message], index) =>
        form.setError((name || 'root') as Path<Values>, { message }, { shouldFocus: index === 0 })
      );
      if (fields.length === 0) form.setError('root', { message: messageOf(error) });
    }
  }

  async function submit(): Promise<void> {
    // The keyboard's return key can submit while the button is busy.
    if (isSending.current) return;
    isSending.current = true;
    await form
      .handleSubmit(send)()
      .finally(() => (isSending.current = false));
  }

  async function discard(): Promise<boolean> {
    if (isDirty && !(await confirmDiscard())) return false;
    form.reset();
    return true;
  }

  usePreventRemove(
    askBeforeLeaving && isDirty && (!isSubmitting || isWaiting),
    async ({ data }) => {
      const isOnItsWay = isSending.current && !isWaitingToHear();
      if (isOnItsWay || (await confirmDiscard())) navigation.dispatch(data.action);
    }
  );

  return { ...form, submit, discard, shownFields };
}
