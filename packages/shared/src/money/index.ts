export * from "./formatCents";
export * from "./parseCents";
export * from "./percent";
export * from "./roundToDollars";
export * from "./sumCents";
