const ACCENTS_AND_PUNCTUATION = /[\u0300-\u036F]|[\s'‘’`.,\-–*]/g;

/** Drops case, accents, spaces and punctuation, so that "JB Hi-Fi" equals "jb hifi". */
export function normalizeSearchText(text: string): string {
  return text.normalize("NFKD").replace(ACCENTS_AND_PUNCTUATION, "").toLowerCase();
}
