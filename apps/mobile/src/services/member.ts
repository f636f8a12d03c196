import {
  currencySymbol,
  moneyText,
  rateText,
  shortMoneyText,
  type DistanceUnit,
  type Me,
} from '@tendnest/shared';
import { createContext, use, useMemo } from 'react';

interface Membership {
  me: Me;
  currency: string;
  minimumRate: string;
}

/** Known before the first signed-in screen shows, so no screen waits for it. */
export const MembershipContext = createContext<Membership | undefined>(undefined);

function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('This screen needs a signed-in member.');
  return membership;
}

export function useMe(): Me {
  return useMembership().me;
}

export function useDistanceUnit(): DistanceUnit {
  return useMe().distanceUnit ?? 'km';
}

interface MoneyWriter {
  money: (amount: string) => string;
  shortMoney: (amount: string) => string;
  rate: (rate: string) => string;
  symbol: string;
  minimumRate: string;
}

/** Writes amounts in the deployment's currency. */
export function useMoney(): MoneyWriter {
  const { currency, minimumRate } = useMembership();
  return useMemo(
    () => ({
      money: (amount) => moneyText(amount, currency),
      shortMoney: (amount) => shortMoneyText(amount, currency),
      rate: (rate) => rateText(rate, currency),
      symbol: currencySymbol(currency),
      minimumRate,
    }),
    [currency, minimumRate]
  );
}
