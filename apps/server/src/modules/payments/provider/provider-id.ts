const KINDS = ['card', 'hold', 'rfnd', 'pout'] as const;
export type ProviderIdKind = (typeof KINDS)[number];

const PROVIDER_ID = new RegExp(`^(${KINDS.join('|')})_([0-9a-z]{25})$`);

/** A row's id in the 30 characters that the provider takes. */
export function toProviderId(kind: ProviderIdKind, rowId: string): string {
  const digits = BigInt(`0x${rowId.replaceAll('-', '')}`).toString(36);
  return `${kind}_${digits.padStart(25, '0')}`;
}

export function fromProviderId(text: string): { kind: ProviderIdKind; rowId: string } | undefined {
  const [, kind, digits] = PROVIDER_ID.exec(text) ?? [];
  if (!digits) return undefined;
  const number = [...digits].reduce((sum, digit) => sum * 36n + BigInt(parseInt(digit, 36)), 0n);
  const hex = number.toString(16).padStart(32, '0');
  if (hex.length > 32) return undefined;
  const rowId = hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return { kind: kind as ProviderIdKind, rowId };
}
