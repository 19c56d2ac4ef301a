import { SETUP_STEPS, type BudgetData, type SetupStep } from "@paytide/shared";

import type { IconName } from "@/components/ui";

interface StepContent {
  label: string;
  icon: IconName;
  title: string;
  description: string;
}

export const STEP_CONTENT: Record<SetupStep, StepContent> = {
  balance: {
    label: "Starting balance",
    icon: "bank",
    title: "What's in your account?",
    description: "Use the everyday account for your pay and your bills.",
  },
  income: {
    label: "Pay schedule",
    icon: "briefcase",
    title: "When do you get paid?",
    description: "Weekly, fortnightly or on a roster: your budget follows your real paydays.",
  },
  bills: {
    label: "Bills",
    icon: "file-text-o",
    title: "What are your regular bills?",
    description: "Start with the big ones. You can add the rest at any time.",
  },
  setAsides: {
    label: "Set-asides",
    icon: "tint",
    title: "Any big costs coming up?",
    description:
      "Paytide works out how much to put aside from each pay, so the money is there on the day.",
  },
  reminders: {
    label: "Reminders",
    icon: "bell",
    title: "Want a heads-up?",
    description: "Get a reminder, with the amount, before a bill or set-aside is due.",
  },
};

/** Returns whether the budget holds what `step` asks for, wherever it was entered. */
export function hasStepData(budgetData: BudgetData, step: SetupStep): boolean {
  const recordsByStep: Record<SetupStep, readonly unknown[]> = {
    balance: budgetData.balanceSnapshots,
    income: budgetData.incomeSources,
    bills: budgetData.bills,
    setAsides: budgetData.setAsides,
    reminders: [],
  };
  return recordsByStep[step].length > 0;
}

/** Lists the skipped steps that still have no data, in the guide's order. */
export function listRemainingSteps(
  budgetData: BudgetData,
  skippedSteps: readonly SetupStep[],
): SetupStep[] {
  return SETUP_STEPS.filter(
    (step) => skippedSteps.includes(step) && !hasStepData(budgetData, step),
  );
}

/** Returns the index at which a first run resumes after the app was closed partway through. */
export function findResumeIndex(
  budgetData: BudgetData,
  skippedSteps: readonly SetupStep[],
): number {
  const index = SETUP_STEPS.findIndex(
    (step) => !skippedSteps.includes(step) && !hasStepData(budgetData, step),
  );
  return index === -1 ? SETUP_STEPS.length - 1 : index;
}
