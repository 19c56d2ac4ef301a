import type { WidgetEntry } from "@paytide/shared";

import type { WidgetService } from "@/services/widget/WidgetService";

/** Holds the latest entries. Neither Expo Go nor a browser can host a widget. */
export class FakeWidgetService implements WidgetService {
  entries: readonly WidgetEntry[] = [];

  async setEntries(entries: readonly WidgetEntry[]): Promise<void> {
    this.entries = entries;
  }
}
