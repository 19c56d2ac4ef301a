/** Upper bounds that forms, stored data and Cloud Functions all enforce. */
export const LIMITS = {
  maxAmount: 9_999_999_999,
  maxNameLength: 100,
  maxNoteLength: 2_000,
  maxOdometerKm: 9_999_999,
  minDate: "2000-01-01",
  maxDate: "2099-12-31",
  maxBillsPerBudget: 2_000,
  maxRecordsPerBudget: 50_000,
  maxMembersPerBudget: 5,
  maxEditsPerRequest: 100,
  maxReceiptImageBytes: 5 * 1024 * 1024,
  maxStoredFileBytes: 900 * 1024,
  freeAssistantMessagesPerDay: 10,
  paidAssistantMessagesPerDay: 200,
  scansPerDay: 100,
  invitesPerDay: 20,
} as const;
