import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import { IconCircle } from "@/components/ui";
import { useMediaUrl } from "@/features/media";
import { radius } from "@/theme";

const THUMBNAIL_SIZE = 36;

export function ReceiptThumbnail({ path }: { path: string }): ReactElement {
  const { data: uri } = useMediaUrl(path);
  return (
    <View aria-hidden>
      {uri ? (
        <Image
          testID="receipt-thumbnail"
          source={{ uri }}
          resizeMethod="resize"
          style={styles.image}
        />
      ) : (
        <IconCircle name="paperclip" size={THUMBNAIL_SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.sm },
});
