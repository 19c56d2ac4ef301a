import { useState, type ReactElement } from "react";
import { Image, StyleSheet, View, type LayoutChangeEvent } from "react-native";

import type { Photo, Size } from "@/services/photos/PhotoService";
import { colors, MIN_TOUCH_SIZE, spacing } from "@/theme";

import { fitInside } from "./cropBounds";
import { CropHandle, type CropControlProps } from "./CropHandle";

const HANDLE_EDGES = [
  ["top"],
  ["left"],
  ["right"],
  ["bottom"],
  ["top", "left"],
  ["top", "right"],
  ["bottom", "left"],
  ["bottom", "right"],
] as const;

interface CropEditorProps extends CropControlProps {
  photo: Photo;
}

function CropFrame({
  photo,
  area,
  bounds,
  onChange,
}: CropEditorProps & { area: Size }): ReactElement {
  const displaySize = fitInside(photo, area);
  const maskWidths = {
    borderLeftWidth: bounds.left * displaySize.width,
    borderTopWidth: bounds.top * displaySize.height,
    borderRightWidth: (1 - bounds.right) * displaySize.width,
    borderBottomWidth: (1 - bounds.bottom) * displaySize.height,
  };
  return (
    <View>
      <View style={[styles.photo, displaySize]}>
        <Image source={{ uri: photo.uri }} style={displaySize} />
        <View style={[StyleSheet.absoluteFill, styles.mask, maskWidths]}>
          <View style={styles.outline} />
        </View>
      </View>
      {HANDLE_EDGES.map((edges) => (
        <CropHandle
          key={edges.join()}
          edges={edges}
          displaySize={displaySize}
          bounds={bounds}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

/** Fills its parent with `photo` and dims what lies outside `bounds`. */
export function CropEditor(props: CropEditorProps): ReactElement {
  const [area, setArea] = useState<Size | null>(null);

  function measureArea({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setArea({ width: layout.width - MIN_TOUCH_SIZE, height: layout.height - MIN_TOUCH_SIZE });
  }

  return (
    <View testID="crop-editor" onLayout={measureArea} style={styles.editor}>
      {area && <CropFrame {...props} area={area} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles clear of the system's back gesture.
  editor: { flex: 1, alignItems: "center", justifyContent: "center", marginHorizontal: spacing.lg },
  // Keeps each handle inside its parent, because Android drops touches outside of it.
  photo: { margin: MIN_TOUCH_SIZE / 2 },
  mask: { borderColor: colors.backdrop },
  outline: { flex: 1, borderWidth: 2, borderColor: colors.accent },
});
