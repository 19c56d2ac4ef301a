import {
  addDays,
  formatDateRange,
  getHorizonDate,
  isDateInRange,
  LIMITS,
  type DateRange,
  type IsoDate,
} from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Column, IconButton, Row, TextButton } from "@/components/ui";
import { useToday } from "@/store";

import { describeCyclePosition } from "./cycleNavigation";

interface CycleStepperProps {
  cycle: DateRange;
  /** Receives a date inside the cycle to show. */
  onChangeDate: (date: IsoDate) => void;
}

export function CycleStepper({ cycle, onChangeDate }: CycleStepperProps): ReactElement {
  const today = useToday();
  return (
    <Row gap="xs">
      <Column fill accessible aria-live="polite">
        <AppText variant="heading">{formatDateRange(cycle, today)}</AppText>
        <AppText variant="caption" color="muted">
          {describeCyclePosition(cycle, today)}
        </AppText>
      </Column>
      {!isDateInRange(today, cycle) && (
        <TextButton label="Today" onPress={() => onChangeDate(today)} />
      )}
      <IconButton
        icon="chevron-left"
        label="Previous cycle"
        isDisabled={cycle.startDate <= LIMITS.minDate}
        onPress={() => onChangeDate(addDays(cycle.startDate, -1))}
      />
      <IconButton
        icon="chevron-right"
        label="Next cycle"
        isDisabled={cycle.endDate >= getHorizonDate(today)}
        onPress={() => onChangeDate(addDays(cycle.endDate, 1))}
      />
    </Row>
  );
}
