import { use, useLayoutEffect, useState } from 'react';
import { create } from 'zustand';
import { useIsOnScreen } from '@/services';
import { TopLayerContext } from '../overlays/Layer';

/**
 * Who tells of an outage, the best placed first: a screen's whole content, its banner when offline,
 * a part of it, and its banner when only a refresh failed.
 */
const PLACES = ['whole', 'banner', 'part', 'refresh'] as const;

interface Teller {
  rank: number;
  turn: number;
}

const useTellers = create<Teller[]>(() => []);

let turns = 0;
/** Parts are first drawn from the top down. */
const nextTurn = (): number => ++turns;

/** Of all that have an outage to show, this is true for one. A sheet comes before its screen. */
export function useTellsOutage(place: (typeof PLACES)[number], hasOutage: boolean): boolean {
  const [turn] = useState(nextTurn);
  const rank = PLACES.indexOf(place) + (use(TopLayerContext) ? 0 : PLACES.length);
  const offers = useIsOnScreen(hasOutage);
  useLayoutEffect(() => {
    if (!offers) return undefined;
    useTellers.setState(
      (tellers) => [...tellers, { rank, turn }].sort((a, b) => a.rank - b.rank || a.turn - b.turn),
      true
    );
    return () =>
      useTellers.setState((tellers) => tellers.filter((each) => each.turn !== turn), true);
  }, [offers, rank, turn]);
  return useTellers(([first]) => offers && first?.turn === turn);
}
