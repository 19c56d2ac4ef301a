export * from "./assistantContracts";
export * from "./chatMessage";
export * from "./chatUsage";
export { createToolContext, type ToolContext } from "./defineTool";
export * from "./runTool";
export * from "./usageDay";
