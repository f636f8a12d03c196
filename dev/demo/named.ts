export function named<Somebody extends { displayName: string }>(
  people: Somebody[],
  firstName: string
): Somebody {
  const found = people.find(({ displayName }) => displayName.startsWith(`${firstName} `));
  if (!found) throw new Error(`Nobody in the demo town is called ${firstName}`);
  return found;
}
