import { useState, type ReactElement } from "react";
import { ActivityIndicator, Image, Keyboard, StyleSheet, View } from "react-native";

import { AppText, Card, Icon, IconCircle, TextButton } from "@/components/ui";
import { useMediaUrl } from "@/features/media";
import { colors, spacing } from "@/theme";

import { ReceiptViewer } from "./ReceiptViewer";

interface PanelProps {
  onRemove: () => void;
}

/** The photo beside the form's fields. A tap opens it on the whole screen. */
export function ReceiptPanel({ uri, onRemove }: PanelProps & { uri: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openViewer(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Card aria-label="View receipt photo" onPress={openViewer} style={styles.panel}>
        <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        <View style={styles.zoomIcon}>
          <IconCircle name="search-plus" size={30} />
        </View>
      </Card>
      {isOpen && <ReceiptViewer uri={uri} onRemove={onRemove} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function StoredReceiptPanel({
  path,
  onRemove,
}: PanelProps & { path: string }): ReactElement {
  const { data: uri, isFetching, isError, refetch } = useMediaUrl(path);
  if (uri) {
    return <ReceiptPanel uri={uri} onRemove={onRemove} />;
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
