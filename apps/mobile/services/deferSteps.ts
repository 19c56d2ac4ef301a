import { AppState } from "react-native";

/** Outlasts the screen transition that follows a save. */
const START_DELAY_MS = 600;
const STEP_INTERVAL_MS = 30;

/**
 * Runs `steps` in order, each in its own timer task, so that input is handled between them. Timers
 * stop in the background, so leaving the app runs the remaining steps at once.
 * Returns a function that cancels the steps that have not run.
 */
export function deferSteps(steps: readonly (() => void)[]): () => void {
  const remainingSteps = [...steps];
  let timer = setTimeout(runNextStep, START_DELAY_MS);

  function runNextStep(): void {
    remainingSteps.shift()?.();
    if (remainingSteps.length > 0) {
      timer = setTimeout(runNextStep, STEP_INTERVAL_MS);
    }
  }

  function flushInBackground(appState: string): void {
    if (appState === "background" || appState === "inactive") {
      remainingSteps.splice(0).forEach((runStep) => runStep());
    }
  }

  flushInBackground(AppState.currentState);
  const subscription = AppState.addEventListener("change", flushInBackground);
  return () => {
    remainingSteps.length = 0;
    clearTimeout(timer);
    subscription.remove();
  };
}
