export const BUDGETS_DIRECTORY = "budgets";

const MEDIA_PATH = /^budgets\/[\w-]+\/media\/[\w-]+\.(?:jpg|pdf)$/;

export function getMediaDirectory(budgetId: string): string {
  return `${BUDGETS_DIRECTORY}/${budgetId}/media`;
}

/** Returns the path of both the Firestore document and the device file. */
export function buildMediaPath(budgetId: string, fileId: string, extension: "jpg" | "pdf"): string {
  return `${getMediaDirectory(budgetId)}/${fileId}.${extension}`;
}

/** Any member can write a record's path, so it is checked before it reaches the file system. */
export function isMediaPath(path: string): boolean {
  return MEDIA_PATH.test(path);
}

export function getContentType(path: string): string {
  return path.endsWith(".pdf") ? "application/pdf" : "image/jpeg";
}
