import {
  formatDayHeading,
  joinCaptionParts,
  type IncomeFrequency,
  type IncomeListItem,
} from "@paytide/shared";
import type { ReactElement } from "react";

import { ItemRow, type IconName } from "@/components/ui";
import { describeSchedule, getOccurrenceBadge, OccurrenceAmount } from "@/features/schedules";
import { useToday } from "@/store";

const ICONS: Partial<Record<IncomeFrequency, IconName>> = {
  roster: "refresh",
  once: "file-text-o",
};

export function IncomeRow({
  source,
  next,
  receivedPay,
  onPress,
}: IncomeListItem & { onPress?: () => void }): ReactElement {
  const today = useToday();
  const pay = next ?? receivedPay;
  const dateText = pay && formatDayHeading(pay.date, today);
  return (
    <ItemRow
      title={source.name}
      caption={joinCaptionParts([dateText, describeSchedule(source)])}
      icon={ICONS[source.frequency] ?? "briefcase"}
      iconColor={next ? "accent" : "muted"}
      badge={next && getOccurrenceBadge(next)}
      trailing={pay && <OccurrenceAmount occurrence={pay} />}
      onPress={onPress}
    />
  );
}
