import { addDays, getHorizonDate, LIMITS, type DateRange, type IsoDate } from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Column, IconButton, Row, TextButton } from "@/components/ui";
import { useToday } from "@/store";

interface PeriodStepperProps {
  period: DateRange;
  periodName: "month" | "cycle";
  title: string;
  caption?: string;
  showTodayButton: boolean;
  /** Receives today, or the nearest day of the previous or next period. */
  onChangeDate: (date: IsoDate) => void;
}

export function PeriodStepper({
  period,
  periodName,
  title,
  caption,
  showTodayButton,
  onChangeDate,
}: PeriodStepperProps): ReactElement {
  const today = useToday();
  return (
    <Row gap="xs">
      <Column fill accessible aria-live="polite">
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        )}
      </Column>
      {showTodayButton && <TextButton label="Today" onPress={() => onChangeDate(today)} />}
      <IconButton
        icon="chevron-left"
        label={`Previous ${periodName}`}
        isDisabled={period.startDate <= LIMITS.minDate}
        onPress={() => onChangeDate(addDays(period.startDate, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={`Next ${periodName}`}
        isDisabled={period.endDate >= getHorizonDate(today)}
        onPress={() => onChangeDate(addDays(period.endDate, 1))}
      />
    </Row>
  );
}
