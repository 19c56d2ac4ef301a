import { addMonths, computeEndDifference, sortNewestFirst, type Simulation } from "@paytide/shared";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";

import {
  AppText,
  Column,
  GroupedList,
  IconButton,
  ItemRow,
  Notice,
  Screen,
  SectionTitle,
  type ListGroup,
} from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { BlankSimulationSheet } from "./BlankSimulationSheet";
import { summarizeChanges } from "./changeText";
import { DifferenceText } from "./DifferenceText";
import { TemplateGrid } from "./TemplateGrid";

export function SimulationListScreen(): ReactElement {
  const { simulations } = useBudgetData();
  const [isCreating, setIsCreating] = useState(false);
  const startBlank = (): void => setIsCreating(true);

  return (
    <Screen
      title="Simulations"
      isScrollable={false}
      actions={<IconButton icon="plus" label="New simulation" onPress={startBlank} />}
    >
      <GroupedList
        groups={groupSimulations(simulations)}
        getItemKey={(simulation) => simulation.id}
        renderItem={(simulation) => <SimulationRow simulation={simulation} />}
        emptyState={
          <Notice
            tone="accent"
            icon="flask"
            title="Try it before you live it"
            message="A simulation is a copy of your plan to play with. Nothing you do here changes the real one."
          />
        }
        footer={
          <>
            <SectionTitle title="Try a change" />
            <TemplateGrid onStartBlank={startBlank} />
          </>
        }
      />
      {isCreating && <BlankSimulationSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

function SimulationRow({ simulation }: { simulation: Simulation }): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const difference = useMemo(
    () => computeEndDifference(budgetData, simulation, { today, endDate: addMonths(today, 12) }),
    [budgetData, simulation, today],
  );
  return (
    <ItemRow
      icon={simulation.notes === null ? "flask" : "sticky-note-o"}
      title={simulation.name}
      caption={summarizeChanges(simulation)}
      trailing={
        <Column align="flex-end">
          <DifferenceText amount={difference} />
          <AppText variant="caption" color="muted">
            in a year
          </AppText>
        </Column>
      }
      onPress={() =>
        router.navigate({ pathname: "/simulations/[id]", params: { id: simulation.id } })
      }
    />
  );
}

function groupSimulations(simulations: readonly Simulation[]): ListGroup<Simulation>[] {
  const newestFirst = sortNewestFirst(simulations);
  const drafts = newestFirst.filter(({ notes }) => notes === null);
  const keptSimulations = newestFirst.filter(({ notes }) => notes !== null);
  return [
    { key: "drafts", heading: { title: "In progress" }, items: drafts },
    { key: "kept", heading: { title: "Kept as notes" }, items: keptSimulations },
  ];
}
