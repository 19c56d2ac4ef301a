import {
  createContext,
  use,
  useCallback,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from "react";
import { Modal, StyleSheet, View } from "react-native";

import { colors, radius, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { Column } from "./layout";

interface DialogText {
  title: string;
  message: string;
  cancelLabel?: string;
}

interface ConfirmationRequest extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

type DialogButton = Pick<ComponentProps<typeof Button>, "label" | "variant">;

export interface ChoiceRequest<Value> extends DialogText {
  choices: readonly (DialogButton & { value: Value })[];
}

/** Resolves to the chosen value, or to null when the user cancels. */
type RequestChoice = <Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;

interface PendingDialog extends ChoiceRequest<unknown> {
  resolveIndex: (choiceIndex: number) => void;
}

const CANCEL_INDEX = -1;

const DialogContext = createContext<RequestChoice | null>(null);

/** Returns a function that opens a dialog with several answers and Cancel. */
export function useChoiceDialog(): RequestChoice {
  const requestChoice = use(DialogContext);
  if (requestChoice === null) {
    throw new Error("useChoiceDialog was called outside ConfirmationProvider");
  }
  return requestChoice;
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const requestChoice = useChoiceDialog();
  return useCallback(
    async ({ confirmLabel, isDestructive, ...text }) => {
      const variant = isDestructive ? "destructive" : "primary";
      const choices = [{ value: true, label: confirmLabel, variant }] as const;
      return (await requestChoice({ ...text, choices })) ?? false;
    },
    [requestChoice],
  );
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<PendingDialog | null>(null);

  const requestChoice = useCallback<RequestChoice>(async (request) => {
    const choiceIndex = await new Promise<number>((resolveIndex) =>
      setPending({ ...request, resolveIndex }),
    );
    return request.choices[choiceIndex]?.value ?? null;
  }, []);

  function closeDialog(choiceIndex: number): void {
    pending?.resolveIndex(choiceIndex);
    setPending(null);
  }

  return (
    <DialogContext value={requestChoice}>
      {children}
      {pending && (
        <Modal transparent statusBarTranslucent onRequestClose={() => closeDialog(CANCEL_INDEX)}>
          <View role="alertdialog" aria-label={pending.title} style={styles.backdrop}>
            <Card style={styles.dialog}>
              <AppText variant="subtitle" role="heading">
                {pending.title}
              </AppText>
              <AppText color="secondary">{pending.message}</AppText>
              <Column gap="sm" style={styles.buttons}>
                {pending.choices.map(({ label, variant }, index) => (
                  <Button
                    key={label}
                    label={label}
                    variant={variant}
                    onPress={() => closeDialog(index)}
                  />
                ))}
                <Button
                  label={pending.cancelLabel ?? "Cancel"}
                  variant={pending.choices.length > 1 ? "outline" : "secondary"}
                  onPress={() => closeDialog(CANCEL_INDEX)}
                />
              </Column>
            </Card>
          </View>
        </Modal>
      )}
    </DialogContext>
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
