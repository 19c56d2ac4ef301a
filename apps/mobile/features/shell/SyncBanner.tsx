import { formatCount } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Icon, Row, TextButton, useConfirmation } from "@/components/ui";
import { useSyncStatus } from "@/store";
import { colors, spacing } from "@/theme";

function HeldEditsBanner(): ReactElement {
  const { heldCount, retryHeldEdits, discardHeldEdits } = useSyncStatus();
  const requestConfirmation = useConfirmation();
  const changesText = formatCount(heldCount, "change");

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${changesText}?`,
      message: "Keep them, and you can send them once the subscription is renewed.",
      confirmLabel: "Discard",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardHeldEdits();
    }
  }

  return (
    <Row gap="md" role="status" style={styles.banner}>
      <AppText variant="caption" color="amber" style={styles.heldText}>
        {changesText} on hold since the plan ended
      </AppText>
      <TextButton label="Retry" onPress={retryHeldEdits} />
      <TextButton label="Discard" color="secondary" onPress={confirmDiscard} />
    </Row>
  );
}

/** A thin strip above every screen while edits cannot reach the server. */
export function SyncBanner(): ReactElement | null {
  const { isOnline, isServerUnreachable, unsentCount, heldCount } = useSyncStatus();
  if (isOnline && !isServerUnreachable) {
    return heldCount > 0 ? <HeldEditsBanner /> : null;
  }

  const cause = isOnline ? "Can't reach Paytide" : "Offline";
  const effect =
    unsentCount > 0 ? `${formatCount(unsentCount, "change")} to send` : "saving on this phone";
  return (
    <Row role="status" justify="center" style={styles.banner}>
      <Icon name="cloud" size={12} color="amber" />
      <AppText variant="caption" color="amber">
        {cause} · {effect}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.amberFill,
  },
  heldText: { flex: 1 },
});
