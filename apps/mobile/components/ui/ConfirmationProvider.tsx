import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Modal, StyleSheet, View } from "react-native";

import { colors, radius, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { Column } from "./layout";

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

interface PendingConfirmation extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (requestConfirmation === null) {
    throw new Error("useConfirmation was called outside ConfirmationProvider");
  }
  return requestConfirmation;
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    (request) => new Promise((resolve) => setPending({ ...request, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <Modal transparent statusBarTranslucent onRequestClose={() => closeDialog(false)}>
          <View role="alertdialog" aria-label={pending.title} style={styles.backdrop}>
            <Card style={styles.dialog}>
              <AppText variant="subtitle" role="heading">
                {pending.title}
              </AppText>
              <AppText color="secondary">{pending.message}</AppText>
              <Column gap="sm" style={styles.buttons}>
                <Button
                  label={pending.confirmLabel}
                  variant={pending.isDestructive ? "destructive" : "primary"}
                  onPress={() => closeDialog(true)}
                />
                <Button
                  label={pending.cancelLabel ?? "Cancel"}
                  variant="secondary"
                  onPress={() => closeDialog(false)}
                />
              </Column>
            </Card>
          </View>
        </Modal>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: { width: "100%", maxWidth: 400, padding: spacing.xl, borderRadius: radius.xl },
  buttons: { marginTop: spacing.sm },
});
