import { SETUP_STEPS } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import {
  AppText,
  Button,
  Card,
  Chip,
  ChipLayout,
  Column,
  ProgressBar,
  Row,
  TextButton,
} from "@/components/ui";
import { useBudgetData, useSaveUserSettings, useUserSettings } from "@/store";

import { listRemainingSteps, STEP_CONTENT } from "./setupSteps";

/** Lists the skipped steps of the Setup guide. Renders nothing when none remains. */
export function FinishSetupCard(): ReactElement | null {
  const steps = listRemainingSteps(useBudgetData(), useUserSettings().setupSkipped);
  const saveUserSettings = useSaveUserSettings();
  if (steps.length === 0) {
    return null;
  }
  const completedCount = SETUP_STEPS.length - steps.length;

  return (
    <Card>
      <Row>
        <Column fill>
          <AppText variant="heading" role="heading">
            Finish setup
          </AppText>
          <AppText variant="caption" color="muted">
            {completedCount} of {SETUP_STEPS.length} steps done
          </AppText>
        </Column>
        <TextButton
          label="Hide"
          accessibilityLabel="Hide setup steps"
          color="muted"
          onPress={() =>
            saveUserSettings(
              { setupSkipped: [] },
              { successMessage: "Setup steps hidden", canUndo: true },
            )
          }
        />
      </Row>
      <ProgressBar fraction={completedCount / SETUP_STEPS.length} label="Setup progress" />
      <ChipLayout>
        {steps.map((step) => (
          <Chip
            key={step}
            label={STEP_CONTENT[step].label}
            icon={STEP_CONTENT[step].icon}
            onPress={() => router.navigate({ pathname: "/setup", params: { step } })}
          />
        ))}
      </ChipLayout>
      {steps.length > 1 && (
        <Button label="Continue setup" onPress={() => router.navigate("/setup")} />
      )}
    </Card>
  );
}
