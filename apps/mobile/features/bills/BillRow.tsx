import {
  formatDayHeading,
  getBillShareAmount,
  joinCaptionParts,
  type BillListItem,
} from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Column, getCategoryIcon, ItemRow, MoneyText } from "@/components/ui";
import { describeSchedule, getOccurrenceBadge } from "@/features/schedules";
import { useToday } from "@/store";

export function BillRow({
  bill,
  next,
  onPress,
}: BillListItem & { onPress?: () => void }): ReactElement {
  const today = useToday();
  const dateText = next && formatDayHeading(next.dueDate, today);
  return (
    <ItemRow
      title={bill.name}
      caption={joinCaptionParts([dateText, describeSchedule(bill)])}
      icon={getCategoryIcon(bill.category)}
      iconColor={next ? "accent" : "muted"}
      badge={next && getOccurrenceBadge(next)}
      trailing={
        <Column align="flex-end">
          <MoneyText
            amount={next?.shareAmount ?? getBillShareAmount(bill)}
            color={next ? "text" : "muted"}
          />
          {bill.shared && (
            <AppText variant="caption" color="muted">
              your share
            </AppText>
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
}
