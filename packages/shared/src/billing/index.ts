export * from "./products";
export * from "./verifyPurchaseContract";
