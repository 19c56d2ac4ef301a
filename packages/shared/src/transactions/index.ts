export * from "./groupTransactions";
export * from "./vendors";
