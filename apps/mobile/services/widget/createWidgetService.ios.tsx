import { createWidget } from "expo-widgets";

import { colors } from "@/theme";

import { IosWidgetLayout, type IosWidgetProps } from "./IosWidgetLayout";
import { WIDGET_NAME, type WidgetService } from "./WidgetService";

export function createWidgetService(): WidgetService {
  const widget = createWidget<IosWidgetProps>(WIDGET_NAME, IosWidgetLayout);
  return {
    async setEntries(entries) {
      widget.updateTimeline(
        entries.map(({ startTime, content }) => ({
          date: new Date(startTime),
          props: { content, colors },
        })),
      );
    },
  };
}
