import { buildBillOverview } from "@paytide/shared";
import { router } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";

import { SearchBox } from "@/components/forms";
import { Column, EmptyState, GroupedList, IconButton, Screen, SectionTitle } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { groupBills } from "./billGroups";
import { BillRow } from "./BillRow";
import { BillSuggestions } from "./BillSuggestions";
import { BillTotals } from "./BillTotals";

/** From this many bills, the list has a search box instead of suggestions. */
const MIN_SEARCHABLE_BILL_COUNT = 8;

function openNewBill(): void {
  router.navigate("/bill/new");
}

export function BillListScreen(): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const [searchText, setSearchText] = useState("");
  const isSearchable = budgetData.bills.length >= MIN_SEARCHABLE_BILL_COUNT;
  const query = useDeferredValue(isSearchable ? searchText : "");
  const overview = useMemo(() => buildBillOverview(budgetData, today), [budgetData, today]);
  const groups = useMemo(() => groupBills(overview, query), [overview, query]);

  const header = (
    <Column gap="md">
      {overview.items.length > 0 ? (
        <BillTotals overview={overview} />
      ) : (
        <EmptyState
          icon="file-text-o"
          title="No bills yet"
          message="Add what you pay regularly, and Paytide keeps that money out of what's safe to spend."
          action={{ label: "Add a bill", onPress: openNewBill }}
        />
      )}
      {isSearchable && (
        <SearchBox label="Search bills" value={searchText} onChangeText={setSearchText} />
      )}
      {isSearchable && groups.length === 0 && (
        <EmptyState
          icon="search"
          title="No bills match"
          message="Try part of a name or a category."
          action={{ label: "Clear search", onPress: () => setSearchText("") }}
        />
      )}
    </Column>
  );
  const suggestions = (
    <Column>
      <SectionTitle title="Add a common bill" />
      <BillSuggestions />
    </Column>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      title="Bills"
      actions={<IconButton icon="plus" label="Add bill" onPress={openNewBill} />}
    >
      <GroupedList
        groups={groups}
        getItemKey={({ bill }) => bill.id}
        renderItem={(item) => (
          <BillRow {...item} onPress={() => router.navigate(`/bill/${item.bill.id}`)} />
        )}
        header={header}
        footer={isSearchable ? undefined : suggestions}
      />
    </Screen>
  );
}
