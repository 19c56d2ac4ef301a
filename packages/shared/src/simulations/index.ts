export * from "./applySimulation";
export * from "./compareSimulation";
export { postponeChanges } from "./postponeChanges";
export * from "./raiseTerms";
export * from "./simulationEdits";
export * from "./sourceTerms";
