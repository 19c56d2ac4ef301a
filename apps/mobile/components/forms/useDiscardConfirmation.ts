import { useConfirmation } from "../ui";

/** Returns a function that asks whether unsaved input may be discarded. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: "Discard your changes?",
      message: "What you entered here hasn't been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
}
