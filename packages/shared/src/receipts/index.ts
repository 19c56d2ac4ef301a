export * from "./readReceiptContract";
