import {
  buildPurchaseSimulation,
  formatDateFromToday,
  getLaterDate,
  type ChatOffer,
} from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Icon, ItemRow, useFormatAmount } from "@/components/ui";
import { useBudgetData, useSaveChanges, useToday } from "@/store";
import { colors, radius, spacing } from "@/theme";

interface OfferCardProps {
  offer: ChatOffer;
  messageId: string;
}

export function OfferCard({ offer, messageId }: OfferCardProps): ReactElement {
  const { setAsides, simulations } = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const saveChanges = useSaveChanges();

  function openSetAsideForm(): void {
    const params = { name: offer.name, target: offer.amount, dueDate: offer.date };
    router.navigate({ pathname: "/set-aside/new", params });
  }

  /** The simulation takes the message's id, so that a second tap reopens it. */
  async function openSimulation(): Promise<void> {
    // A purchase that is dated before the latest balance would change nothing.
    const date = getLaterDate(offer.date, today);
    const fields = buildPurchaseSimulation({ ...offer, date }, new Date().toISOString());
    const isSaved =
      simulations.some(({ id }) => id === messageId) ||
      (await saveChanges([
        { recordType: "simulation", recordId: messageId, fields: { ...fields, isDeleted: false } },
      ]));
    if (isSaved) {
      router.navigate({ pathname: "/simulations/[id]", params: { id: messageId } });
    }
  }

  function renderButton(): ReactElement {
    if (offer.type === "simulation") {
      return <Button label="Try as a simulation" onPress={() => void openSimulation()} />;
    }
    const isCreated = setAsides.some(
      ({ name, target, isClosed }) => name === offer.name && target === offer.amount && !isClosed,
    );
    return isCreated ? (
      <Button
        variant="outline"
        icon="check"
        label="See this set-aside"
        onPress={() => router.navigate("/set-asides")}
      />
    ) : (
      <Button label="Create this set-aside" onPress={openSetAsideForm} />
    );
  }

  const isSetAside = offer.type === "setAside";
  const amountText = formatAmount(offer.amount, { hideZeroCents: true });
  const dateText = formatDateFromToday(offer.date, today);
  return (
    <View style={styles.card}>
      <ItemRow
        leading={<Icon name={isSetAside ? "tint" : "flask"} size={22} />}
        title={offer.name}
        caption={`${amountText} ${isSetAside ? "by" : "on"} ${dateText}`}
      />
      {renderButton()}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    paddingTop: 0,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
});
