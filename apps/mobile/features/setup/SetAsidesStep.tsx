import { listSetAsideStates } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button, Chip, ChipLayout, RowGroup, type IconName } from "@/components/ui";
import { SetAsideRow, SuggestedSetAsides } from "@/features/setAsides";
import { useBudgetData, useToday } from "@/store";

import { StepFrame, type StepProps } from "./StepFrame";

const COMMON_GOALS: { name: string; icon: IconName }[] = [
  { name: "Holiday", icon: "plane" },
  { name: "Christmas", icon: "gift" },
  { name: "Car service", icon: "wrench" },
  { name: "School costs", icon: "graduation-cap" },
  { name: "Emergency fund", icon: "life-ring" },
];

function openNewSetAside(name?: string): void {
  router.navigate({ pathname: "/set-aside/new", params: { name } });
}

export function SetAsidesStep({ flow }: StepProps): ReactElement {
  const states = listSetAsideStates(useBudgetData(), { today: useToday() });
  const goals = COMMON_GOALS.filter(
    ({ name }) => !states.some(({ setAside }) => setAside.name === name),
  );
  return (
    <StepFrame flow={flow} initialAction={{ label: "Add a set-aside", onPress: openNewSetAside }}>
      <ChipLayout>
        {goals.map(({ name, icon }) => (
          <Chip key={name} label={name} icon={icon} onPress={() => openNewSetAside(name)} />
        ))}
      </ChipLayout>
      <SuggestedSetAsides />
      {states.length > 0 && (
        <>
          <RowGroup>
            {states.map((state) => (
              <SetAsideRow key={state.setAside.id} state={state} />
            ))}
          </RowGroup>
          <Button
            variant="secondary"
            icon="plus"
            label="Add another set-aside"
            onPress={openNewSetAside}
          />
        </>
      )}
    </StepFrame>
  );
}
