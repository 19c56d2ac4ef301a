import { normalizeSearchText } from "./normalizeSearchText";

/** Returns the items whose text has every word of `searchText`. */
export function searchItems<Item>(
  items: readonly Item[],
  searchText: string,
  getText: (item: Item) => string,
): Item[] {
  const words = searchText.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  return items.filter((item) =>
    words.every((word) => normalizeSearchText(getText(item)).includes(word)),
  );
}
