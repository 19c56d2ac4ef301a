import { SETUP_STEPS, type SetupStep } from "@paytide/shared";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";

import { navigateBack } from "@/components/ui";
import {
  useBudgetData,
  useSaveUserSettings,
  useSessionActions,
  useSessionStatus,
  useUserSettings,
} from "@/store";

import { findResumeIndex, listRemainingSteps } from "./setupSteps";

export interface SetupFlow {
  step: SetupStep;
  steps: readonly SetupStep[];
  index: number;
  /** Undefined on the first step of a first run, which has no screen behind it. */
  goBack: (() => void) | undefined;
  completeStep: () => Promise<void>;
  skipStep: () => Promise<void>;
}

/**
 * A first run visits every step. A later visit covers the one in the `step` route parameter, or
 * else those that remain.
 */
function useSetupSteps(isFirstRun: boolean): readonly SetupStep[] {
  const params = useLocalSearchParams<{ step?: string }>();
  const budgetData = useBudgetData();
  const { setupSkipped } = useUserSettings();
  const [steps] = useState(() => {
    const requestedStep = SETUP_STEPS.find((step) => step === params.step);
    const laterSteps = requestedStep
      ? [requestedStep]
      : listRemainingSteps(budgetData, setupSkipped);
    return isFirstRun || laterSteps.length === 0 ? SETUP_STEPS : laterSteps;
  });
  return steps;
}

export function useSetupFlow(): SetupFlow {
  const budgetData = useBudgetData();
  const { setupSkipped } = useUserSettings();
  const saveUserSettings = useSaveUserSettings();
  const { completeSetup } = useSessionActions();
  const status = useSessionStatus();
  const [isFirstRun] = useState(status === "needsSetup");
  const steps = useSetupSteps(isFirstRun);
  const [index, setIndex] = useState(isFirstRun ? findResumeIndex(budgetData, setupSkipped) : 0);
  const step = steps[index] ?? SETUP_STEPS[0];

  // A first run also ends when the user joins a shared budget, or finishes it on another device.
  useFocusEffect(
    useCallback(() => {
      if (isFirstRun && status === "ready") {
        router.replace("/");
      }
    }, [isFirstRun, status]),
  );

  async function leaveStep(isSkipped: boolean): Promise<void> {
    const otherSteps = setupSkipped.filter((skippedStep) => skippedStep !== step);
    await saveUserSettings({ setupSkipped: isSkipped ? [...otherSteps, step] : otherSteps });
    if (index < steps.length - 1) {
      setIndex(index + 1);
    } else if (isFirstRun) {
      await completeSetup();
    } else {
      navigateBack();
    }
  }

  const leaveSetup = isFirstRun ? undefined : navigateBack;
  return {
    step,
    steps,
    index,
    goBack: index > 0 ? () => setIndex(index - 1) : leaveSetup,
    completeStep: () => leaveStep(false),
    skipStep: () => leaveStep(true),
  };
}
