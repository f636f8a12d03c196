const TITLE = /^(dr|prof|rev|mr|mrs|ms|mx|miss|sir|dame)\.?$/i;

/** A name's words without its titles. "Dr. Okafor" keeps hers, as a surname alone would be rude. */
function wordsOfName(displayName: string): string[] {
  const words = displayName.trim().split(/\s+/);
  const titles = words.findIndex((word) => !TITLE.test(word));
  const names = words.slice(Math.max(0, titles));
  return names.length > 1 ? names : [words.join(' ')];
}

export function firstNameOf({ displayName }: { displayName: string }): string {
  return wordsOfName(displayName)[0] ?? '';
}
