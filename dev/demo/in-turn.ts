/** Goes round a list, so that the town varies and is still the same on every machine. */
export function inTurn<Item>(items: readonly Item[], turn: number): Item {
  return items[turn % items.length] as Item;
}
