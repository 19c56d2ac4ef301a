import { listOpenSetAsides, type SetAside } from "@paytide/shared";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  AppText,
  Card,
  ItemRow,
  MoneyText,
  Row,
  RowGroup,
  Section,
  Touchable,
  useFormatAmount,
} from "@/components/ui";
import { useBudgetData, useToday } from "@/store";
import { spacing } from "@/theme";

import { RestartPrompts } from "./RestartPrompts";
import { useReservation } from "./useReservation";
import { WaterBar } from "./WaterBar";

const MAX_TILE_COUNT = 4;
/** From $10,000, the figures need the whole row. */
const MIN_WIDE_TILE_TARGET = 1_000_000;

function openSetAsides(): void {
  router.navigate("/set-asides");
}

function SetAsideTile({ setAside }: { setAside: SetAside }): ReactElement {
  const formatAmount = useFormatAmount();
  const reservation = useReservation(setAside);
  return (
    <Card style={[styles.tile, setAside.target >= MIN_WIDE_TILE_TARGET && styles.wideTile]}>
      <WaterBar isCompact reservation={reservation} width={46} />
      <Touchable onPress={openSetAsides} style={styles.text}>
        <AppText variant="captionStrong" color="secondary" numberOfLines={2}>
          {setAside.name}
        </AppText>
        <MoneyText variant="heading" amount={reservation.amount} hideZeroCents />
        <AppText variant="caption" color="muted">
          of {formatAmount(setAside.target, { hideZeroCents: true })}
        </AppText>
      </Touchable>
    </Card>
  );
}

/** Home's section: the set-asides that are due first. */
export function SetAsideTiles(): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const states = useMemo(() => listOpenSetAsides(budgetData, { today }), [budgetData, today]);

  return (
    <Section
      title="Set-asides"
      action={{
        label: "See all",
        accessibilityLabel: "See all set-asides",
        onPress: openSetAsides,
      }}
    >
      {states.length > 0 ? (
        <Row gap="md" align="stretch" style={styles.tiles}>
          {states.slice(0, MAX_TILE_COUNT).map(({ setAside }) => (
            <SetAsideTile key={setAside.id} setAside={setAside} />
          ))}
        </Row>
      ) : (
        <RowGroup>
          <ItemRow
            hasChevron
            icon="tint"
            title="Start a set-aside"
            caption="Save a little each pay for a big cost"
            onPress={() => router.navigate("/set-aside/new")}
          />
        </RowGroup>
      )}
      <RestartPrompts />
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: "wrap" },
  tile: {
    flexGrow: 1,
    flexBasis: 156,
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.md,
  },
  wideTile: { flexBasis: "100%" },
  text: { flex: 1, gap: 1 },
});
