import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Column, Row, TextButton } from "@/components/ui";
import { useServices } from "@/services/ServicesProvider";
import { useIsOnline } from "@/store";

import type { Checkout } from "./useCheckout";

/** What the stores require beside an offer: the renewal terms, Restore and the legal pages. */
export function SubscriptionTerms({ checkout }: { checkout: Checkout }): ReactElement {
  const { storeName, termsUrl, privacyUrl } = useServices().billing;
  const isOnline = useIsOnline();
  return (
    <Column>
      <AppText variant="caption" color="muted" align="center">
        Billed through {storeName}. Renews each month unless you cancel there at least 24 hours
        before. Cancelling deletes nothing.
      </AppText>
      <Row gap="xl" justify="center" style={styles.links}>
        <TextButton
          label={checkout.pendingRequest === "restore" ? "Restoring…" : "Restore purchases"}
          isDisabled={!isOnline || checkout.pendingRequest !== null}
          onPress={() => checkout.sendRequest("restore")}
        />
        <TextButton
          label="Terms"
          accessibilityLabel="Terms of use"
          onPress={() => openBrowserAsync(termsUrl)}
        />
        <TextButton
          label="Privacy"
          accessibilityLabel="Privacy policy"
          onPress={() => openBrowserAsync(privacyUrl)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: "wrap", rowGap: 0 },
});
