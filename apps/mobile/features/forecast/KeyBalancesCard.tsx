import { formatDateFromToday } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Card, Column, MoneyText } from "@/components/ui";
import { useToday } from "@/store";

import type { KeyBalance } from "./forecastOverview";

export function KeyBalancesCard({ balances }: { balances: readonly KeyBalance[] }): ReactElement {
  const today = useToday();
  return (
    <Card style={styles.card}>
      {balances.map(({ label, date, balance }) => (
        <Column key={label} accessible style={styles.cell}>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <MoneyText amount={balance} color={balance < 0 ? "red" : "text"} />
          <AppText variant="small" color="muted">
            {formatDateFromToday(date, today)}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1 },
});
