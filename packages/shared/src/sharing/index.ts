export * from "./invite";
export * from "./sharingContracts";
