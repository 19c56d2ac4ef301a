import { buildIncomeOverview, formatDateFromToday, type IncomeOverview } from "@paytide/shared";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";

import {
  EmptyState,
  GroupedList,
  IconButton,
  Screen,
  StatCard,
  StatRow,
  useFormatAmount,
} from "@/components/ui";
import { AverageWeekCard } from "@/features/schedules";
import { useBudgetData, useToday } from "@/store";

import { groupIncomeSources } from "./incomeGroups";
import { IncomeRow } from "./IncomeRow";
import { PayCycleSourceSelect } from "./PayCycleSourceSelect";

function openNewIncome(): void {
  router.navigate("/income/new");
}

export function IncomeListScreen(): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const overview = useMemo(() => buildIncomeOverview(budgetData, today), [budgetData, today]);
  return (
    <Screen
      isScrollable={false}
      title="Income"
      actions={<IconButton icon="plus" label="Add income" onPress={openNewIncome} />}
    >
      <GroupedList
        groups={groupIncomeSources(overview.items)}
        getItemKey={({ source }) => source.id}
        renderItem={(item) => (
          <IncomeRow {...item} onPress={() => router.navigate(`/income/${item.source.id}`)} />
        )}
        header={overview.isPaydayAssumed ? undefined : <IncomeTotals overview={overview} />}
        footer={<PayCycleSourceSelect items={overview.items} />}
        emptyState={
          <EmptyState
            icon="briefcase"
            title="No income yet"
            message="Add wages, a roster, Centrelink or an invoice. Your budget then follows your real paydays."
            action={{ label: "Add your pay", onPress: openNewIncome }}
          />
        }
      />
    </Screen>
  );
}

function IncomeTotals({ overview }: { overview: IncomeOverview }): ReactElement {
  const today = useToday();
  const formatAmount = useFormatAmount();
  return (
    <StatRow>
      <StatCard
        label="Next payday"
        value={formatAmount(overview.nextPayAmount)}
        color="green"
        caption={formatDateFromToday(overview.nextPayday, today)}
      />
      <AverageWeekCard amounts={overview} />
    </StatRow>
  );
}
