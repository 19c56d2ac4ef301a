export * from "./overviews";
export * from "./scheduleForm";
export * from "./scheduleTerms";
export * from "./sourceOccurrences";
