import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import { useIsOnScreen } from '@/services';

const useHeadings = create<{ gist: string }[]>(() => []);

const gistOf = (words: string): string => words.toLowerCase().replace(/[.!]$/, '');

/** Keeps toasts from repeating these words while they head a screen or a sheet. */
export function useHeading(words: string | undefined): void {
  const isOnScreen = useIsOnScreen();
  useLayoutEffect(() => {
    if (!words || !isOnScreen) return undefined;
    const heading = { gist: gistOf(words) };
    useHeadings.setState((headings) => [...headings, heading], true);
    return () =>
      useHeadings.setState((headings) => headings.filter((each) => each !== heading), true);
  }, [words, isOnScreen]);
}

export function useIsHeading(words = ''): boolean {
  return useHeadings((headings) => headings.some(({ gist }) => gist === gistOf(words)));
}
