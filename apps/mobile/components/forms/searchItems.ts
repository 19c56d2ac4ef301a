/** Returns the items whose text has every word of `searchText`. */
export function searchItems<Item>(
  items: readonly Item[],
  searchText: string,
  getText: (item: Item) => string,
): Item[] {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  return items.filter((item) => words.every((word) => normalizeText(getText(item)).includes(word)));
}

/** Removes case, accents and apostrophes, which phone keyboards type inconsistently. */
function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();
}
