import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { RowGroupItem } from "./RowGroup";
import { SectionTitle, type SectionTitleProps } from "./Section";

export interface ListGroup<Item> {
  key: string;
  heading?: SectionTitleProps;
  items: readonly Item[];
}

interface GroupedListProps<Item> {
  groups: readonly ListGroup<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

type ListEntry<Item> =
  | { type: "heading"; key: string; heading: SectionTitleProps }
  | { type: "item"; item: Item; isFirst: boolean; isLast: boolean };

function flattenGroup<Item>({ key, heading, items }: ListGroup<Item>): ListEntry<Item>[] {
  const itemEntries = items.map((item, index): ListEntry<Item> => ({
    type: "item",
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return heading && items.length > 0
    ? [{ type: "heading", key, heading }, ...itemEntries]
    : itemEntries;
}

/** A virtualised list of titled row groups: the body of a `<Screen isScrollable={false}>`. */
export function GroupedList<Item>(props: GroupedListProps<Item>): ReactElement {
  const entries = useMemo(() => props.groups.flatMap(flattenGroup), [props.groups]);
  return (
    <FlashList
      data={entries}
      getItemType={(entry) => entry.type}
      keyExtractor={(entry) =>
        entry.type === "heading" ? `heading:${entry.key}` : props.getItemKey(entry.item)
      }
      renderItem={({ item: entry }) =>
        entry.type === "heading" ? (
          <SectionTitle {...entry.heading} />
        ) : (
          <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
            {props.renderItem(entry.item)}
          </RowGroupItem>
        )
      }
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.emptyState}
      // By default, a row added at the top would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
