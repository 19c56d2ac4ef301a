export { AverageWeekCard } from "./AverageWeekCard";
export { NextOccurrenceCard } from "./NextOccurrenceCard";
export { getDisplayAmount, getOccurrenceBadge } from "./occurrenceDisplay";
export { OccurrenceAmount } from "./OccurrenceRow";
export { OccurrenceSection } from "./OccurrenceSection";
export { ScheduleOptionFields } from "./ScheduleOptionFields";
export { SchedulePreview } from "./SchedulePreview";
export { ScheduleRow } from "./ScheduleRow";
export {
  buildFrequencyOptions,
  describeAnnualAmount,
  describeSchedule,
  formatDayOfMonth,
} from "./scheduleText";
export { SourceActions } from "./SourceActions";
export { useSaveEventChanges } from "./useSaveEventChanges";
export { useSaveSource } from "./useSaveSource";
export { useSourceOccurrences } from "./useSourceOccurrences";
export {
  DRAFT_SOURCE_ID,
  useSourcePreview,
  type PreviewOptions,
  type SourcePreview,
} from "./useSourcePreview";
