import type { SetAsideProgress } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  MoneyText,
  Row,
  SpacedRow,
  Touchable,
  useFormatAmount,
} from "@/components/ui";
import { useToday } from "@/store";
import { MIN_TOUCH_SIZE, spacing } from "@/theme";

import { describeDueDate, FUNDING_BADGES, listProgressNotes } from "./setAsideDisplay";
import { STEP_AMOUNT, useReservation } from "./useReservation";
import { WaterBar } from "./WaterBar";

const NARROW_SCREEN_WIDTH = 360;

interface SetAsideCardProps {
  progress: SetAsideProgress;
  onTypeAmount: () => void;
}

export function SetAsideCard({ progress, onTypeAmount }: SetAsideCardProps): ReactElement {
  const { id, name, target } = progress.setAside;
  const today = useToday();
  const formatAmount = useFormatAmount();
  const reservation = useReservation(progress.setAside);
  const { width, fontScale } = useWindowDimensions();
  const stepText = formatAmount(STEP_AMOUNT, { hideZeroCents: true });

  return (
    <Card style={styles.card}>
      <WaterBar
        reservation={reservation}
        width={width / fontScale < NARROW_SCREEN_WIDTH ? 56 : 84}
      />
      <Column fill gap="sm" justify="space-between">
        <Column>
          <SpacedRow>
            <AppText variant="heading">{name}</AppText>
            <Badge {...FUNDING_BADGES[progress.fundingStatus]} />
          </SpacedRow>
          <AppText variant="caption" color="muted">
            {describeDueDate(progress, today)}
          </AppText>
        </Column>
        <Touchable
          accessibilityHint="Type the amount put aside"
          onPress={onTypeAmount}
          style={styles.figures}
        >
          <Row align="baseline" style={styles.amountRow}>
            <MoneyText variant="title" amount={reservation.amount} hideZeroCents />
            <AppText variant="caption" color="muted">
              of {formatAmount(target, { hideZeroCents: true })}
            </AppText>
          </Row>
          {listProgressNotes(progress, formatAmount).map((note) => (
            <AppText key={note} variant="caption" color="muted">
              {note}
            </AppText>
          ))}
        </Touchable>
        <Row align="stretch">
          <Button
            fill
            variant="outline"
            label={`− ${stepText}`}
            accessibilityLabel={`Take ${stepText} from ${name}`}
            isDisabled={reservation.amount === 0}
            onPress={() => reservation.addAmount(-STEP_AMOUNT)}
          />
          <Button
            fill
            variant="outline"
            label={`+ ${stepText}`}
            accessibilityLabel={`Add ${stepText} to ${name}`}
            isDisabled={reservation.amount === target}
            onPress={() => reservation.addAmount(STEP_AMOUNT)}
          />
          <Button
            fill
            variant="outline"
            label="Edit"
            accessibilityLabel={`Edit ${name}`}
            onPress={() => router.navigate(`/set-aside/${id}`)}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.lg, marginBottom: spacing.md },
  figures: { minHeight: MIN_TOUCH_SIZE },
  amountRow: { flexWrap: "wrap", columnGap: spacing.sm - 2, rowGap: 0 },
});
