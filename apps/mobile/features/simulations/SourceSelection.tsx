import { raiseTerms, type Bill, type IncomeSource } from "@paytide/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { EmptyState, GroupedList, Screen } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { listPresetSources, type SourcePreset } from "./changePresets";
import { SourceChangeForm } from "./SourceChangeForm";
import { SourceRow } from "./SourceRow";
import type { ChangeSubmission } from "./useChangeSubmission";

const TEXTS_BY_RECORD_TYPE = {
  bill: {
    heading: "Which bill?",
    emptyTitle: "No bills to change",
    addLabel: "Add a bill",
    addRoute: "/bill/new",
  },
  incomeSource: {
    heading: "Which income?",
    emptyTitle: "No income to change",
    addLabel: "Add your pay",
    addRoute: "/income/new",
  },
};

interface SourceSelectionProps {
  changeId: string;
  preset: SourcePreset;
  submission: ChangeSubmission;
}

/** Asks which real bill or income `preset` applies to, unless there is only one, then opens its form. */
export function SourceSelection({
  changeId,
  preset,
  submission,
}: SourceSelectionProps): ReactElement {
  const today = useToday();
  const sources = listPresetSources(useBudgetData(), preset, today);
  const [source, setSource] = useState<Bill | IncomeSource | undefined>(
    sources.length === 1 ? sources[0] : undefined,
  );
  const { type, action, raisePercent = 0 } = preset;
  const { heading, emptyTitle, addLabel, addRoute } = TEXTS_BY_RECORD_TYPE[type];

  if (source) {
    return (
      <SourceChangeForm
        change={{ id: changeId, type, action, sourceId: source.id, date: today }}
        terms={raiseTerms(source, raisePercent)}
        preset={preset}
        submission={submission}
      />
    );
  }
  return (
    <Screen title={preset.title} isScrollable={false}>
      <GroupedList
        groups={[{ key: type, heading: { title: heading }, items: sources }]}
        getItemKey={(item) => item.id}
        renderItem={(item) => <SourceRow terms={item} onPress={() => setSource(item)} />}
        emptyState={
          <EmptyState
            icon={preset.icon}
            title={emptyTitle}
            message="A simulation starts from your real plan, so add it there first."
            action={{ label: addLabel, onPress: () => router.navigate(addRoute) }}
          />
        }
      />
    </Screen>
  );
}
