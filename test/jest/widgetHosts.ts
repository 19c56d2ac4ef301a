// Stand-ins for the native halves of the two widget libraries.
import { runInNewContext } from "node:vm";

import * as swiftUi from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";

interface WidgetNode {
  type: string;
  props: Record<string, unknown>;
  children?: WidgetNode[];
}

interface DrawnWidget {
  texts: unknown[];
  elapsedFraction: unknown;
}

function flattenNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...(node.children ?? []).flatMap(flattenNodes)];
}

export const ANDROID_WIDGET_INFO = { widgetName: "SafeToSpend", widgetId: 1 };

export const androidWidgetModule = {
  getWidgetInfo: async (name: string) => (name === "SafeToSpend" ? [ANDROID_WIDGET_INFO] : []),
  drawWidgetById: jest.fn(),
};

export function readAndroidWidget(): DrawnWidget {
  const nodes = flattenNodes(androidWidgetModule.drawWidgetById.mock.lastCall[0].light);
  const bar = nodes.find(({ props }) => props.orientation === "HORIZONTAL");
  const [elapsed, remaining] = bar?.children?.map(({ props }) => Number(props.weight)) ?? [];
  return {
    texts: nodes.filter(({ type }) => type === "TextWidget").map(({ props }) => props.text),
    elapsedFraction: bar && elapsed / (elapsed + remaining),
  };
}

const iosWidgets = new Map<string, NativeIosWidget>();

export class NativeIosWidget {
  timeline: { timestamp: number; props: object }[] = [];

  constructor(
    name: string,
    readonly layout: string,
  ) {
    iosWidgets.set(name, this);
  }

  updateTimeline(timeline: NativeIosWidget["timeline"]) {
    this.timeline = timeline;
  }
}

/** Evaluates the stored layout as the extension does, with only @expo/ui and JSX in scope. */
export function readIosWidget(): DrawnWidget {
  const widget = iosWidgets.get("SafeToSpend");
  const entry = widget?.timeline.filter(({ timestamp }) => timestamp <= Date.now()).at(-1);
  const nodes: WidgetNode[] = [];
  const addNode = (type: string, props: WidgetNode["props"]) => nodes.push({ type, props });
  runInNewContext(`(${widget?.layout})(props, { widgetContentMargins: {} })`, {
    ...Object.fromEntries(Object.keys(swiftUi).map((name) => [name, name])),
    ...modifiers,
    _jsx: addNode,
    _jsxs: addNode,
    props: entry?.props ?? {},
  });
  return {
    texts: nodes.filter(({ type }) => type === "Text").map(({ props }) => props.children),
    elapsedFraction: nodes.find(({ type }) => type === "ProgressView")?.props.value,
  };
}
