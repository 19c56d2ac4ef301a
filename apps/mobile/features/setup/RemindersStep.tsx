import type { ReactElement } from "react";

import { ReminderPreferences } from "@/features/reminders";

import { StepFrame, type StepProps } from "./StepFrame";

export function RemindersStep({ flow }: StepProps): ReactElement {
  return (
    <StepFrame flow={flow}>
      <ReminderPreferences />
    </StepFrame>
  );
}
