import { useEffect, type ComponentProps, type ReactElement } from "react";
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { hideToast } from "@/services/toast";
import { colors, radius, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { Column } from "./layout";
import { useCloseRequest } from "./useCloseRequest";

export interface DialogText {
  title: string;
  message: string;
  cancelLabel?: string;
}

type DialogButton = Pick<ComponentProps<typeof Button>, "label" | "variant">;

export interface ChoiceRequest<Value> extends DialogText {
  choices: readonly (DialogButton & { value: Value })[];
}

interface ChoiceDialogProps {
  request: ChoiceRequest<unknown>;
  onSelectIndex: (choiceIndex: number) => void;
  onCancel: () => void;
}

/**
 * An overlay, not a native `Modal`: iOS does not present a modal while it dismisses another, and a
 * modal would show its figures above the app-switcher cover.
 */
export function ChoiceDialog({
  request,
  onSelectIndex,
  onCancel,
}: ChoiceDialogProps): ReactElement {
  const { title, message, choices, cancelLabel = "Cancel" } = request;
  const insets = useSafeAreaInsets();
  const requestClose = useCloseRequest(onCancel);

  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="alertdialog"
      aria-label={title}
      onAccessibilityEscape={requestClose}
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Card style={styles.card}>
          <AppText variant="subtitle" role="heading">
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
          <Column gap="sm" style={styles.buttons}>
            {choices.map(({ label, variant }, index) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => onSelectIndex(index)}
              />
            ))}
            <Button
              label={cancelLabel}
              variant={choices.length > 1 ? "outline" : "secondary"}
              onPress={requestClose}
            />
          </Column>
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.lg },
  card: { width: "100%", maxWidth: 400, padding: spacing.xl, borderRadius: radius.xl },
  buttons: { marginTop: spacing.sm },
});
