export * from "./buildReport";
export * from "./comparison";
export * from "./html/renderReportHtml";
export { getPresetRange, type ReportPreset } from "./ranges";
export * from "./renderReportCsv";
export {
  formatCycleCount,
  getCapStatus,
  getEstimateNotice,
  getForecastNotice,
  getReportBaseName,
} from "./reportText";
export * from "./summarizeReport";
export type * from "./types";
