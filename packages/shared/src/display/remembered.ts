/** Making an Intl formatter crosses into native code on Hermes, too slow for each row of a list. */
export function remembered<Options, Formatter>(
  make: (options: Options) => Formatter
): (options: Options) => Formatter {
  const made = new Map<string, Formatter>();
  return (options) => {
    // A formatter keeps the zone that it was made in, and a phone travels.
    const key = JSON.stringify([options, new Date().getTimezoneOffset()]);
    const formatter = made.get(key) ?? make(options);
    made.set(key, formatter);
    return formatter;
  };
}
