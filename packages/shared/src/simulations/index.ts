export * from "./applySimulation";
export * from "./compareSimulation";
export * from "./raiseTerms";
export * from "./simulationEdits";
export * from "./sourceTerms";
