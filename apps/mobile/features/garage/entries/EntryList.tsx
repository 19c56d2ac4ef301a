import {
  formatIncomeYear,
  getEntryExpenseId,
  getIncomeYear,
  groupBy,
  sumCents,
  type VehicleEntry,
} from "@paytide/shared";
import { useMemo, type ComponentProps, type ReactElement } from "react";

import {
  AppText,
  Button,
  Column,
  EmptyState,
  GroupedList,
  ItemRow,
  MoneyText,
  useFormatAmount,
} from "@/components/ui";
import { useBudgetData } from "@/store";

import { TabFooter } from "../TabFooter";

interface EntryListProps<Entry> {
  /** Newest first. */
  entries: readonly Entry[];
  header: ReactElement;
  emptyState: Omit<ComponentProps<typeof EmptyState>, "action">;
  addLabel: string;
  describeEntry: (
    entry: Entry,
  ) => Pick<ComponentProps<typeof ItemRow>, "title" | "caption" | "badge">;
  /** Called without an entry to add one. */
  onOpen: (entry?: Entry) => void;
}

/** A fuel or service history by income year, with its add button. */
export function EntryList<Entry extends VehicleEntry>(props: EntryListProps<Entry>): ReactElement {
  const { entries, onOpen } = props;
  const { transactions } = useBudgetData();
  const formatAmount = useFormatAmount();
  const transactionIds = useMemo(() => new Set(transactions.map(({ id }) => id)), [transactions]);
  const groups = Array.from(
    groupBy(entries, (entry) => formatIncomeYear(getIncomeYear(entry.date))),
    ([key, items]) => ({
      key,
      heading: { title: `FY ${key}`, detail: formatAmount(sumCents(items, (entry) => entry.cost)) },
      items,
    }),
  );
  const addAction = { label: props.addLabel, onPress: () => onOpen() };

  function renderEntry(entry: Entry): ReactElement {
    const trailing = (
      <Column align="flex-end">
        <MoneyText amount={entry.cost} />
        {transactionIds.has(getEntryExpenseId(entry.id)) && (
          <AppText variant="caption" color="muted">
            in budget
          </AppText>
        )}
      </Column>
    );
    return (
      <ItemRow {...props.describeEntry(entry)} trailing={trailing} onPress={() => onOpen(entry)} />
    );
  }

  return (
    <>
      <GroupedList
        groups={groups}
        getItemKey={(entry) => entry.id}
        renderItem={renderEntry}
        header={entries.length > 0 ? props.header : undefined}
        emptyState={<EmptyState {...props.emptyState} action={addAction} />}
      />
      {entries.length > 0 && (
        <TabFooter>
          <Button fill icon="plus" {...addAction} />
        </TabFooter>
      )}
    </>
  );
}
