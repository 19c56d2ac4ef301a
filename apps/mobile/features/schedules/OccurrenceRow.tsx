import { formatDateFromToday, type Occurrence } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ItemRow, MoneyText } from "@/components/ui";
import { useToday } from "@/store";
import { colors, type TextVariant } from "@/theme";

import {
  describeOccurrence,
  getDisplayAmount,
  getDisplayDate,
  getOccurrenceBadge,
} from "./occurrenceDisplay";

interface OccurrenceAmountProps {
  occurrence: Occurrence;
  variant?: TextVariant;
}

export function OccurrenceAmount({ occurrence, variant }: OccurrenceAmountProps): ReactElement {
  const isMoneyIn = occurrence.amount > 0;
  const signColor = isMoneyIn ? "green" : "text";
  return (
    <MoneyText
      amount={getDisplayAmount(occurrence)}
      variant={variant}
      showPlusSign={isMoneyIn}
      color={occurrence.status === "late" ? "amber" : signColor}
      style={occurrence.status === "skipped" && styles.skipped}
    />
  );
}

interface OccurrenceRowProps {
  occurrence: Occurrence;
  showAmount?: boolean;
  onPress?: () => void;
}

/** One pay or bill, titled by its date, for a list that belongs to a single source. */
export function OccurrenceRow({
  occurrence,
  showAmount = true,
  onPress,
}: OccurrenceRowProps): ReactElement {
  const today = useToday();
  return (
    <ItemRow
      title={formatDateFromToday(getDisplayDate(occurrence), today)}
      caption={describeOccurrence(occurrence, today)}
      badge={getOccurrenceBadge(occurrence)}
      trailing={showAmount && <OccurrenceAmount occurrence={occurrence} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  skipped: { color: colors.muted, textDecorationLine: "line-through" },
});
