export * from "./groupTransactions";
export * from "./listLinkableBills";
export * from "./vendors";
