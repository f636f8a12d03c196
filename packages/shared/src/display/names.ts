export function firstNameOf({ displayName }: { displayName: string }): string {
  return displayName.replace(/\s.*/, '');
}
