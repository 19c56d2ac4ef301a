// Android's implementation. The bundler selects createWidgetService.ios.tsx for iOS.
import { selectWidgetContent, widgetEntrySchema } from "@paytide/shared";
import type { ReactElement } from "react";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import { createKeyValueStorage } from "../storage/createKeyValueStorage";
import { readStoredJson } from "../storage/readStoredJson";
import { AndroidWidgetLayout } from "./AndroidWidgetLayout";
import { WIDGET_NAME, type WidgetService } from "./WidgetService";

const STORAGE_KEY = "paytide:widgetEntries";

/** Call it while the entry module loads: Android runs the widget's task without mounting the app. */
export function createWidgetService(): WidgetService {
  const storage = createKeyValueStorage();

  async function renderCurrentEntry(): Promise<ReactElement> {
    const storedValue = await readStoredJson(storage, STORAGE_KEY);
    const entries = widgetEntrySchema.array().catch([]).parse(storedValue);
    return <AndroidWidgetLayout content={selectWidgetContent(entries, new Date())} />;
  }

  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(await renderCurrentEntry()));

  return {
    async setEntries(entries) {
      await storage.setItem(STORAGE_KEY, JSON.stringify(entries));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderCurrentEntry });
    },
  };
}
