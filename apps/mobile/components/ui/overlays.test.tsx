import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ServicesProvider } from "@/services/ServicesProvider";

import { AppText, ConfirmationProvider, Sheet, useConfirmation } from ".";

const backListeners = new Set<() => boolean>();
const services = {
  backHandler: {
    addEventListener(_eventName: string, listener: () => boolean) {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    },
  },
};

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesProvider services={services}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ConfirmationProvider>
          <AppText>Screen content</AppText>
          {children}
        </ConfirmationProvider>
      </SafeAreaInsetsContext>
    </ServicesProvider>
  );
}

/** Android calls the newest listener first. */
async function pressHardwareBack() {
  await act(async () => [...backListeners].at(-1)());
}

describe("useConfirmation", () => {
  function renderConfirmation() {
    const { result } = renderHook(useConfirmation, { wrapper: Providers });
    return (title: string) => result.current({ title, message: "Message", confirmLabel: "Yes" });
  }

  it("opens a second dialog straight after the first", async () => {
    const requestConfirmation = renderConfirmation();
    act(() => void requestConfirmation("First").then(() => requestConfirmation("Second")));

    fireEvent.press(screen.getByRole("button", { name: "Yes" }));

    expect(await screen.findByText("Second")).toBeOnTheScreen();
  });

  it("cancels an open dialog when another replaces it", async () => {
    const requestConfirmation = renderConfirmation();
    const onAnswer = jest.fn();
    act(() => void requestConfirmation("First").then(onAnswer));

    await act(async () => void requestConfirmation("Second"));

    expect(onAnswer).toHaveBeenCalledWith(false);
  });

  it("cancels on Android's back button", async () => {
    const requestConfirmation = renderConfirmation();
    const onAnswer = jest.fn();
    act(() => void requestConfirmation("First").then(onAnswer));

    await pressHardwareBack();

    expect(onAnswer).toHaveBeenCalledWith(false);
  });

  it("hides the screen under the dialog from screen readers", () => {
    const requestConfirmation = renderConfirmation();

    act(() => void requestConfirmation("First"));

    expect(screen.queryByText("Screen content")).not.toBeOnTheScreen();
  });
});

describe("Sheet", () => {
  function renderSheet(onClose = jest.fn()) {
    render(<Sheet title="Pay" onClose={onClose} />, { wrapper: Providers });
  }

  it("closes only the top sheet on Android's back button", async () => {
    const closePay = jest.fn();
    const closeCategory = jest.fn();
    renderSheet(closePay);
    screen.rerender(
      <Sheet title="Pay" onClose={closePay}>
        <Sheet title="Category" onClose={closeCategory} />
      </Sheet>,
    );

    await pressHardwareBack();

    expect(closeCategory).toHaveBeenCalledTimes(1);
    expect(closePay).not.toHaveBeenCalled();
  });

  it("dismisses its modal when it unmounts", () => {
    const dismissModal = jest.spyOn(BottomSheetModal.prototype, "dismiss");
    renderSheet();

    screen.unmount();

    expect(dismissModal).toHaveBeenCalledTimes(1);
  });

  it("scrolls to the focused field when the keyboard shrinks it", () => {
    const field = { measureLayout: (_content, onMeasure) => onMeasure(0, 400, 300, 48) };
    renderSheet();
    jest.spyOn(Keyboard, "isVisible").mockReturnValueOnce(true);
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce(field);

    fireEvent(screen.getByLabelText("Pay"), "layout", { nativeEvent: { layout: { height: 300 } } });

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 180, animated: false });
  });
});
