import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

/** Calls the listeners that are still subscribed to React Native's mock of `AppState`. */
export async function emitAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscriptions = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => subscriptions.forEach(([, listener]) => listener(appState)));
}
