/** A line of OCR output. `confidence` ranges from 0 to 1; two or more spaces separate columns. */
export interface TextLine {
  text: string;
  confidence: number;
}

/** Evidence for a field's value. A score of 1 is one clear, labelled reading. */
export interface Candidate<Value> {
  value: Value;
  score: number;
}

/** Sums the scores of equal values, ignoring case and punctuation in text. The best comes first. */
export function rankCandidates<Value>(candidates: readonly Candidate<Value>[]): Candidate<Value>[] {
  const candidatesByKey = new Map<unknown, Candidate<Value>>();
  for (const { value, score } of candidates) {
    const key = typeof value === "string" ? toComparableText(value) : value;
    const previous = candidatesByKey.get(key) ?? { value, score: 0 };
    candidatesByKey.set(key, { value: previous.value, score: previous.score + score });
  }
  return [...candidatesByKey.values()].sort((first, second) => second.score - first.score);
}

export function toComparableText(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
}
