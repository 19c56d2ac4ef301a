export * from "./buildReport";
export * from "./comparison";
export * from "./html/renderReportHtml";
export { getPresetRange, REPORT_PRESETS, type ReportPreset } from "./ranges";
export * from "./renderReportCsv";
export { formatCycleCount, getEstimateNotice, getReportBaseName } from "./reportText";
export * from "./summarizeReport";
export type * from "./types";
