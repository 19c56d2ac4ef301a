import { groupBy, LIMITS } from "@paytide/shared";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextBox } from "@/components/forms";
import { Chip, ChipScroller, Column, getCategoryIcon, Icon, IconButton } from "@/components/ui";
import { useBudgetData } from "@/store";
import { spacing } from "@/theme";

export interface ListFilter {
  searchText: string;
  category: string | null;
}

interface FilterBarProps {
  filter: ListFilter;
  onChange: (filter: ListFilter) => void;
}

/** Returns the categories that have a transaction, most used first. */
function useUsedCategories(): string[] {
  const { transactions } = useBudgetData();
  return useMemo(
    () =>
      [...groupBy(transactions, ({ category }) => category)]
        .sort(([, first], [, second]) => second.length - first.length)
        .map(([category]) => category),
    [transactions],
  );
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const categories = useUsedCategories();
  const setSearchText = (searchText: string): void => onChange({ ...filter, searchText });

  return (
    <Column gap="sm" style={styles.bar}>
      <View style={styles.inset}>
        <TextBox
          label="Search transactions"
          placeholder="Vendor or amount"
          value={filter.searchText}
          onChangeText={setSearchText}
          maxLength={LIMITS.maxNameLength}
          autoCorrect={false}
          enterKeyHint="search"
          leading={<Icon name="search" color="muted" />}
          trailing={
            filter.searchText !== "" && (
              <View style={styles.clearButton}>
                <IconButton
                  icon="times-circle"
                  label="Clear search"
                  color="muted"
                  hasCircle={false}
                  onPress={() => setSearchText("")}
                />
              </View>
            )
          }
        />
      </View>
      <ChipScroller role="radiogroup" aria-label="Category">
        {[null, ...categories].map((category) => (
          <Chip
            key={category ?? ""}
            role="radio"
            label={category ?? "All"}
            icon={category === null ? undefined : getCategoryIcon(category)}
            isSelected={category === filter.category}
            onPress={() => onChange({ ...filter, category })}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.md },
  inset: { paddingHorizontal: spacing.lg },
  clearButton: { marginRight: -spacing.md },
});
