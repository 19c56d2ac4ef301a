export { computeContribution, type Contribution } from "./contributions";
export * from "./setAsideEdits";
export * from "./setAsidePrompts";
export * from "./summarizeSetAsides";
