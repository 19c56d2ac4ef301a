export { useSaveEventChanges } from "./useSaveEventChanges";
