export { ExportProgressBar } from "./ExportProgressBar";
export { useDocumentExport, type ExportDestination } from "./useDocumentExport";
