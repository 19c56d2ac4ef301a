import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";

import { ChoiceDialog, type ChoiceRequest, type DialogText } from "./ChoiceDialog";
import { Column } from "./layout";

interface ConfirmationRequest extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Resolves to the chosen value, or to null when the user cancels. */
type RequestChoice = <Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;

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

/** Shows one dialog at a time. A new request cancels the one that is open. */
export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [openRequest, setOpenRequest] = useState<ChoiceRequest<unknown> | null>(null);
  const resolveIndexRef = useRef<(choiceIndex: number) => void>(null);

  const requestChoice = useCallback<RequestChoice>(async (request) => {
    resolveIndexRef.current?.(CANCEL_INDEX);
    setOpenRequest(request);
    const choiceIndex = await new Promise<number>((resolve) => {
      resolveIndexRef.current = resolve;
    });
    return request.choices[choiceIndex]?.value ?? null;
  }, []);

  function closeDialog(choiceIndex: number): void {
    resolveIndexRef.current?.(choiceIndex);
    setOpenRequest(null);
  }

  return (
    <DialogContext value={requestChoice}>
      {/* A collapsable view would remount its native children whenever `aria-hidden` changes. */}
      <Column fill collapsable={false} aria-hidden={openRequest !== null}>
        {children}
      </Column>
      {openRequest && (
        <ChoiceDialog
          request={openRequest}
          onSelectIndex={closeDialog}
          onCancel={() => closeDialog(CANCEL_INDEX)}
        />
      )}
    </DialogContext>
  );
}
