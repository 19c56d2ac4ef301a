export * from "./accountContracts";
export * from "./budgetExport";
