/** Returns a copy of `items` in descending order of their `createdAt` instants. */
export function sortNewestFirst<Item extends { createdAt: string }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
