import { formatDateFromToday, listSetAsideSuggestions } from "@paytide/shared";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";

import {
  getCategoryIcon,
  Icon,
  ItemRow,
  RowGroup,
  Section,
  useFormatAmount,
} from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

const MAX_SUGGESTION_COUNT = 4;

/** Offers a set-aside for each of the next large bills. Renders nothing when there is none. */
export function SuggestedSetAsides(): ReactElement | null {
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const bills = useMemo(() => listSetAsideSuggestions(budgetData, { today }), [budgetData, today]);
  if (bills.length === 0) {
    return null;
  }

  return (
    <Section title="Worth saving for">
      <RowGroup>
        {bills.slice(0, MAX_SUGGESTION_COUNT).map((bill) => (
          <ItemRow
            key={bill.id}
            icon={getCategoryIcon(bill.category)}
            title={bill.name}
            caption={`${formatAmount(bill.shareAmount)} due ${formatDateFromToday(bill.date, today)}`}
            trailing={<Icon name="plus" />}
            onPress={() =>
              router.navigate({ pathname: "/set-aside/new", params: { billId: bill.sourceId } })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
