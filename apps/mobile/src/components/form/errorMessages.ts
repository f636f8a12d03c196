/** The messages in react-hook-form's tree of errors, leaving out those under the given paths. */
export function errorMessages(
  errors: unknown,
  except?: Set<string>,
  path: string[] = []
): string[] {
  if (typeof errors !== 'object' || errors === null || except?.has(path.join('.'))) return [];
  if ('message' in errors && typeof errors.message === 'string') return [errors.message];
  return Object.entries(errors).flatMap(([key, inner]) =>
    key === 'ref' ? [] : errorMessages(inner, except, [...path, key])
  );
}
