import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';
import {
  askBeforeAddingAnother,
  isWaitingToHear,
  messageOf,
  onSignOut,
  onWaitToHear,
  wentThrough,
} from '@/services';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null for news that needs only to be acknowledged. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer: (isConfirmed: boolean) => void;
}

export interface ToastNote {
  tone: 'success' | 'info' | 'error';
  message: string;
}

interface Overlays {
  /** The app, then each native modal over it. Dialogs and toasts show in the last. */
  layers: string[];
  question?: OpenQuestion;
  note?: ToastNote;
}

export const useOverlays = create<Overlays>(() => ({ layers: [] }));

onSignOut(() => {
  useOverlays.getState().question?.answer(false);
  useOverlays.setState({ note: undefined });
});

export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      useOverlays.setState({ question: undefined });
      resolve(isConfirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

const DISCARD: Question = {
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

const STOP_WAITING: Question = {
  title: 'Leave without an answer?',
  message: "We haven't heard yet whether this went through. Leaving doesn't stop it.",
  confirmLabel: 'Leave',
  cancelLabel: 'Keep waiting',
};

export function confirmDiscard(): Promise<boolean> {
  return confirm(isWaitingToHear() ? STOP_WAITING : DISCARD);
}

askBeforeAddingAnother((message) =>
  confirm({
    title: 'Your earlier try went through',
    message,
    confirmLabel: 'Yes, this one too',
    cancelLabel: 'No, just the earlier one',
  })
);

function raise(tone: ToastNote['tone'], message: string): void {
  useOverlays.setState({ note: { tone, message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  success: (message: string): void => raise('success', message),
  info: (message: string): void => raise('info', message),
  /** Takes a sentence, or whatever a request failed with. */
  error: (cause: unknown): void =>
    raise(
      wentThrough(cause) ? 'info' : 'error',
      typeof cause === 'string' ? cause : messageOf(cause)
    ),
};

const NO_ANSWER_YET = "No answer yet. We'll check whether that went through as soon as we can.";

onWaitToHear((hasBegun) => {
  if (hasBegun) return toast.info(NO_ANSWER_YET);
  const { note, question } = useOverlays.getState();
  if (note?.message === NO_ANSWER_YET) useOverlays.setState({ note: undefined });
  if (question?.title === STOP_WAITING.title) question.answer(false);
});
