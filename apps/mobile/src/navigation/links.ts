import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { fetchAhead, lookAheadSoon, type Reads } from '@/services/api/ahead';
import { readsOfScreens } from './screenReads';
import type { Destination } from './types';
import { useStack } from './useStack';

/**
 * Readies reads while this component's screen is showing: those of a sheet, say, or of another
 * segment. `readsOf` is declared outside the component, and `subject` is plain data.
 */
export function useReadsAhead<Subject extends unknown[]>(
  readsOf: (...subject: Subject) => Reads,
  ...subject: Subject
): void {
  const stack = useStack();
  const json = JSON.stringify(subject);
  useEffect(() => {
    const given: Subject = JSON.parse(json);
    // Focus is asked for and not watched, or every row would be drawn again as a tap covers it.
    const stops = [
      fetchAhead('tap', () => (stack.isFocused() ? readsOf(...given) : [])),
      stack.addListener('focus', lookAheadSoon),
    ];
    return () => stops.forEach((stop) => stop());
  }, [stack, readsOf, json]);
}

/** Readies the screens that this component can open. */
export function useLeadsTo(...destinations: (Destination | false | null | undefined)[]): void {
  useReadsAhead(
    readsOfScreens,
    destinations.filter((each): each is Destination => Boolean(each))
  );
}

/** The `onPress` of a row that opens a screen, which is readied while the row is drawn. */
export function useLink(...destination: Destination): () => void {
  const stack = useStack();
  const [screen, params] = destination;
  useLeadsTo(destination);
  return () => stack.dispatch(CommonActions.navigate(screen, params));
}
