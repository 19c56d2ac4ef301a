export { createRecordId } from "./createRecordId";
export { getBudgetKeyPrefix, getUserKeyPrefix, listStoredBudgetIds } from "./local/storageKeys";
export * from "./saveHooks";
export * from "./stateHooks";
export { StoreProvider } from "./StoreProvider";
export { useForegroundEffect } from "./useForegroundEffect";
