import { useState, type ReactElement } from "react";

import { TextButton } from "./TextButton";

const PAGE_SIZE = 20;

interface PagedItems<Item> {
  visibleItems: Item[];
  /** Null once every item is visible. */
  showMoreButton: ReactElement | null;
}

/** Bounds the rendered rows of a list that is inside a scroll view, so cannot be virtualised. */
export function usePagedItems<Item>(
  items: readonly Item[],
  initialCount: number,
): PagedItems<Item> {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextPageSize = Math.min(items.length - visibleCount, PAGE_SIZE);
  return {
    visibleItems: items.slice(0, visibleCount),
    showMoreButton:
      nextPageSize > 0 ? (
        <TextButton
          label={`Show ${nextPageSize} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null,
  };
}
