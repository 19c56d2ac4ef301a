import type { SetupStep } from "@paytide/shared";
import type { ComponentType, ReactElement } from "react";

import { BalanceStep } from "./BalanceStep";
import { BillsStep } from "./BillsStep";
import { IncomeStep } from "./IncomeStep";
import { RemindersStep } from "./RemindersStep";
import { SetAsidesStep } from "./SetAsidesStep";
import type { StepProps } from "./StepFrame";
import { useSetupFlow } from "./useSetupFlow";

const STEP_COMPONENTS: Record<SetupStep, ComponentType<StepProps>> = {
  balance: BalanceStep,
  income: IncomeStep,
  bills: BillsStep,
  setAsides: SetAsidesStep,
  reminders: RemindersStep,
};

export function SetupScreen(): ReactElement {
  const flow = useSetupFlow();
  const Step = STEP_COMPONENTS[flow.step];
  return <Step flow={flow} />;
}
