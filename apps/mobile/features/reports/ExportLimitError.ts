/** Thrown by an export's `buildContent` to stop it. The message is shown to the user. */
export class ExportLimitError extends Error {}
