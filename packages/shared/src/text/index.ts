export * from "./formatCount";
export * from "./notices";
