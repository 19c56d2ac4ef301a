import {
  formatDate,
  getLocalDate,
  REPORT_SECTIONS,
  type DateRange,
  type SavedReport,
} from "@paytide/shared";

export function getSavedRange({ fromCycle, toCycle }: SavedReport): DateRange {
  return { startDate: fromCycle, endDate: toCycle };
}

/** Returns "Made 11 Jan 2027", followed by "5 of 7 sections" when some were left out. */
export function formatSavedCaption({ createdAt, sections }: SavedReport, timeZone: string): string {
  const dateText = `Made ${formatDate(getLocalDate(new Date(createdAt), timeZone), "dayMonthYear")}`;
  return sections.length === REPORT_SECTIONS.length
    ? dateText
    : `${dateText} · ${sections.length} of ${REPORT_SECTIONS.length} sections`;
}
