export * from "./formatCount";
export * from "./joinCaptionParts";
export * from "./notices";
export * from "./searchItems";
