import type { WidgetEntry } from "@paytide/shared";

/** The name under which app.config.ts declares both widgets. */
export const WIDGET_NAME = "SafeToSpend";

export interface WidgetService {
  /** Replaces the entries, which the home-screen widget steps through without the app. */
  setEntries(entries: readonly WidgetEntry[]): Promise<void>;
}
