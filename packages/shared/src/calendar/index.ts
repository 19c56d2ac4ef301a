export * from "./dates";
export * from "./formatDate";
