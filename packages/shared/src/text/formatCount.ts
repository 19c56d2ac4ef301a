import { formatInteger } from "../money";

/** Returns "1 shift" or "7 shifts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
