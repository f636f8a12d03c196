import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** Everyday words in this trade that hold a listed one. */
const INNOCENT = [
  'cockapoo',
  'cockatiel',
  'cockatoo',
  'cocker',
  'cum laude',
  'pussy cat',
  'pussycat',
  'shitzu',
];

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...INNOCENT],
  ...englishRecommendedTransformers,
});

/** English obscenities and slurs, also when disguised. */
export function offensiveWordsIn(text: string): string[] {
  const words = matcher
    .getAllMatches(text, true)
    .map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex + 1));
  return [...new Set(words)];
}
