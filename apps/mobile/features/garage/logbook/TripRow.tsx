import { formatKm, getTripKm, type Trip } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Column, ItemRow } from "@/components/ui";
import { spacing } from "@/theme";

import { formatTripCaption } from "./logbookDisplay";

interface TripRowProps {
  trip: Trip;
  /** Why the trip is flagged. */
  warning: string | undefined;
  onPress: () => void;
}

export function TripRow({ trip, warning, onPress }: TripRowProps): ReactElement {
  return (
    <Column>
      <ItemRow
        title={trip.purpose || "Private trip"}
        caption={formatTripCaption(trip)}
        trailing={
          <Column align="flex-end">
            <AppText variant="bodyStrong">{formatKm(getTripKm(trip))}</AppText>
            <AppText variant="caption" color={trip.business ? "accent" : "bills"}>
              {trip.business ? "Business" : "Private"}
            </AppText>
          </Column>
        }
        onPress={onPress}
      />
      {warning !== undefined && (
        <AppText variant="caption" color="amber" style={styles.warning}>
          {warning}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  warning: { paddingBottom: spacing.md },
});
