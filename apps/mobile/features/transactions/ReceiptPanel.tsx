import type { ReactElement } from "react";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";

import { AppText, Card, Icon, IconCircle, TextButton } from "@/components/ui";
import { useMediaUrl } from "@/features/media";
import { colors, spacing } from "@/theme";

interface PanelProps {
  onOpen: (uri: string) => void;
}

/** The photo beside the form's fields. */
export function ReceiptPanel({ uri, onOpen }: PanelProps & { uri: string }): ReactElement {
  return (
    <Card aria-label="View receipt photo" onPress={() => onOpen(uri)} style={styles.panel}>
      <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      <View style={styles.zoomIcon}>
        <IconCircle name="search-plus" size={30} />
      </View>
    </Card>
  );
}

export function StoredReceiptPanel({ path, onOpen }: PanelProps & { path: string }): ReactElement {
  const { data: uri, isFetching, isError, refetch } = useMediaUrl(path);
  if (uri) {
    return <ReceiptPanel uri={uri} onOpen={onOpen} />;
  }
  return (
    <Card style={styles.panel}>
      {isFetching ? (
        <ActivityIndicator aria-label="Loading receipt photo" color={colors.accent} />
      ) : (
        <>
          <Icon name="cloud" size={22} color="muted" />
          <AppText variant="caption" color="muted" align="center">
            {isError ? "Needs connection" : "The photo is still on the phone that took it"}
          </AppText>
          <TextButton label="Retry" onPress={refetch} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.sm,
  },
  zoomIcon: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
});
