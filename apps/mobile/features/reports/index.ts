export { ExportProgressBar } from "./ExportProgressBar";
export { PastReportsScreen } from "./PastReportsScreen";
export { ReportBuilderScreen } from "./ReportBuilderScreen";
export { useDocumentExport, type ExportDestination } from "./useDocumentExport";
export { ExportButtons } from "./ExportButtons";
