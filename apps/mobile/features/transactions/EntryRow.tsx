import {
  formatDayHeading,
  joinCaptionParts,
  type Transaction,
  type TransactionDay,
} from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  AppText,
  getCategoryIcon,
  ItemRow,
  MoneyText,
  SpacedRow,
  useFormatAmount,
} from "@/components/ui";
import { useToday } from "@/store";
import { spacing } from "@/theme";

import { formatSpending, type TransactionEntry } from "./listSections";
import { ReceiptThumbnail } from "./ReceiptThumbnail";

function DayHeading({ day }: { day: TransactionDay }): ReactElement {
  const today = useToday();
  const formatAmount = useFormatAmount();
  return (
    <SpacedRow accessible style={styles.dayHeading}>
      <AppText variant="captionStrong" color={day.date === today ? "accent" : "secondary"}>
        {formatDayHeading(day.date, today)}
      </AppText>
      <AppText variant="caption" color="muted">
        {formatSpending(day.spentAmount, formatAmount)}
      </AppText>
    </SpacedRow>
  );
}

function formatCaption(transaction: Transaction): string {
  return joinCaptionParts([
    transaction.vendor && transaction.category,
    transaction.amount < 0 && (transaction.category === "Transfer" ? "Money in" : "Refund"),
    transaction.billOccurrenceId && "Bill",
    transaction.receiptPath && "Receipt",
  ]);
}

export function EntryRow({ transaction, day }: TransactionEntry): ReactElement {
  const { id, vendor, category, amount, receiptPath } = transaction;
  const isRefund = amount < 0;
  return (
    <>
      {day && <DayHeading day={day} />}
      <ItemRow
        title={vendor || category}
        caption={formatCaption(transaction)}
        icon={getCategoryIcon(category)}
        leading={receiptPath ? <ReceiptThumbnail path={receiptPath} /> : undefined}
        trailing={
          <MoneyText
            amount={Math.abs(amount)}
            showPlusSign={isRefund}
            color={isRefund ? "green" : "text"}
          />
        }
        onPress={() => router.navigate(`/transaction/${id}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: spacing.md },
});
