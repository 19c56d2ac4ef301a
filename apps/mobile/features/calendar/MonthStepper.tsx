import {
  addMonths,
  formatDate,
  getHorizonDate,
  getMonthRange,
  LIMITS,
  type IsoDate,
} from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Column, IconButton, Row, TextButton } from "@/components/ui";
import { useToday } from "@/store";

export interface MonthStepperProps {
  /** Any date in the month to show. */
  monthDate: IsoDate;
  /** Receives today, or the first day of the previous or next month. */
  onChangeMonth: (monthDate: IsoDate) => void;
}

export function MonthStepper({ monthDate, onChangeMonth }: MonthStepperProps): ReactElement {
  const today = useToday();
  const { startDate, endDate } = getMonthRange(monthDate);
  return (
    <Row gap="xs">
      <Column fill>
        <AppText variant="heading" role="heading" aria-live="polite">
          {formatDate(monthDate, "longMonthYear")}
        </AppText>
      </Column>
      <TextButton label="Today" onPress={() => onChangeMonth(today)} />
      <IconButton
        icon="chevron-left"
        label="Previous month"
        isDisabled={startDate <= LIMITS.minDate}
        onPress={() => onChangeMonth(addMonths(startDate, -1))}
      />
      <IconButton
        icon="chevron-right"
        label="Next month"
        isDisabled={endDate >= getHorizonDate(today)}
        onPress={() => onChangeMonth(addMonths(startDate, 1))}
      />
    </Row>
  );
}
