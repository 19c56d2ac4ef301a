import {
  categorySpendingTool,
  forecastTool,
  safeToSpendTool,
  setAsidesTool,
  upcomingBillsTool,
} from "./budgetTools";
import { ToolArgumentError, type AssistantTool, type ToolContext } from "./defineTool";
import { purchaseTool, savingsTargetTool } from "./planningTools";

/** Every tool only reads. */
export const ASSISTANT_TOOLS = {
  get_safe_to_spend: safeToSpendTool,
  get_forecast: forecastTool,
  get_spending_by_category: categorySpendingTool,
  list_upcoming_bills: upcomingBillsTool,
  list_set_asides: setAsidesTool,
  plan_savings_target: savingsTargetTool,
  check_purchase: purchaseTool,
};

export type ToolName = keyof typeof ASSISTANT_TOOLS;
export type ToolResult<Name extends ToolName> = ReturnType<
  (typeof ASSISTANT_TOOLS)[Name]["run"]
>["result"];

const TOOLS_BY_NAME = new Map<string, AssistantTool>(Object.entries(ASSISTANT_TOOLS));

/** Runs a model's tool call. An invalid call gives the result `{ error }`. */
export function runTool(
  context: ToolContext,
  name: string,
  argumentsJson: string,
): ReturnType<AssistantTool["run"]> {
  const tool = TOOLS_BY_NAME.get(name);
  if (!tool) {
    return { result: { error: `tool ${name} does not exist` } };
  }
  try {
    // Some models send an empty string to a tool without parameters.
    return tool.run(context, JSON.parse(argumentsJson || "{}"));
  } catch (error) {
    if (error instanceof ToolArgumentError || error instanceof SyntaxError) {
      return { result: { error: error.message } };
    }
    throw error;
  }
}
