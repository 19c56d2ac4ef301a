import { formatDate, type SafeToSpend } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  AppText,
  Column,
  ItemRow,
  MoneyText,
  Notice,
  Row,
  RowGroup,
  Sheet,
  useFormatAmount,
  usePagedItems,
} from "@/components/ui";
import { useToday } from "@/store";
import { colors, spacing } from "@/theme";

import { listExplanationTerms, type ExplanationTerm } from "./explanationTerms";

const INITIAL_ITEM_COUNT = 12;

function TermRow({ label, caption, amount, items }: ExplanationTerm): ReactElement {
  const { visibleItems, showMoreButton } = usePagedItems(items, INITIAL_ITEM_COUNT);
  return (
    <Column>
      <ItemRow
        title={label}
        caption={caption}
        trailing={<MoneyText amount={amount} color={amount === 0 ? "muted" : "text"} />}
      />
      {items.length > 0 && (
        <Column gap="xs" style={styles.items}>
          {visibleItems.map((item) => (
            <Row key={item.id} accessible align="flex-start" justify="space-between">
              <AppText variant="caption" color="secondary">
                {item.name} · {item.detail}
              </AppText>
              <MoneyText variant="caption" color="secondary" amount={item.amount} />
            </Row>
          ))}
          {showMoreButton}
        </Column>
      )}
    </Column>
  );
}

interface ExplanationSheetProps {
  safeToSpend: SafeToSpend;
  onClose: () => void;
}

export function ExplanationSheet({ safeToSpend, onClose }: ExplanationSheetProps): ReactElement {
  const { amount, statusLevel, deficitAmount, laterShortfallAmount, projectedLow } = safeToSpend;
  const today = useToday();
  const formatAmount = useFormatAmount();

  return (
    <Sheet
      title="How it's worked out"
      subtitle={`What you can spend before ${formatDate(safeToSpend.nextPayday)}`}
      onClose={onClose}
    >
      <RowGroup>
        {listExplanationTerms(safeToSpend, today, formatAmount).map((term) => (
          <TermRow key={term.label} {...term} />
        ))}
        <ItemRow
          title="Safe to spend"
          trailing={<MoneyText variant="subtitle" color={statusLevel} amount={amount} />}
        />
      </RowGroup>
      {deficitAmount > 0 && (
        <Notice
          tone="amber"
          icon="exclamation-circle"
          message={`Your balance is ${formatAmount(deficitAmount)} short of covering all of this.`}
        />
      )}
      {laterShortfallAmount > 0 && (
        <Notice
          tone="amber"
          icon="line-chart"
          title="Looking further ahead"
          message={`Your balance falls to ${formatAmount(projectedLow.balance)} on ${formatDate(projectedLow.date)}. After your buffer and set-asides, that leaves ${formatAmount(safeToSpend.minProjectedSurplus)} to spend until then.`}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: {
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
});
