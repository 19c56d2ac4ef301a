import { groupTransactions } from "@paytide/shared";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";

import { EmptyState, GroupedList, IconButton, Screen, useFormatAmount } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { AddMethodSheet } from "./AddMethodSheet";
import { EntryRow } from "./EntryRow";
import { FilterBar, type ListFilter } from "./FilterBar";
import { buildListSections } from "./listSections";
import { SpendingTotals } from "./SpendingTotals";

const NO_FILTER: ListFilter = { searchText: "", category: null };

function FilteredList(): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const [filter, setFilter] = useState(NO_FILTER);
  const { searchText, category } = useDeferredValue(filter);

  const results = useMemo(
    () => groupTransactions(budgetData, { today, searchText, category }),
    [budgetData, today, searchText, category],
  );
  const sections = useMemo(
    () => buildListSections(results.cycles, today, formatAmount),
    [results, today, formatAmount],
  );
  const isFiltered = searchText.trim() !== "" || category !== null;

  return (
    <>
      <FilterBar filter={filter} onChange={setFilter} />
      <GroupedList
        // Remounts the list, so that the results of a new filter start at the top.
        key={`${category}:${isFiltered}`}
        groups={sections}
        getItemKey={({ transaction }) => transaction.id}
        renderItem={(entry) => <EntryRow {...entry} />}
        header={
          sections.length > 0 ? (
            <SpendingTotals results={results} isFiltered={isFiltered} />
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon="search"
            title="Nothing matches"
            message="Try part of the vendor's name, a category or an amount."
            action={{ label: "Show everything", onPress: () => setFilter(NO_FILTER) }}
          />
        }
      />
    </>
  );
}

export function TransactionListScreen(): ReactElement {
  const isEmpty = useBudgetData().transactions.length === 0;
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      title="Transactions"
      isScrollable={isEmpty}
      actions={<IconButton icon="plus" label="Add transaction" onPress={() => setIsAdding(true)} />}
    >
      {isEmpty ? (
        <EmptyState
          icon="shopping-basket"
          title="No spending logged yet"
          message="Type in an expense or scan its receipt, and what's safe to spend keeps up with you."
          action={{ label: "Add an expense", onPress: () => setIsAdding(true) }}
        />
      ) : (
        <FilteredList />
      )}
      {isAdding && <AddMethodSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
