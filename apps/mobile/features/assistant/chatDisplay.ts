import {
  formatCount,
  getDailyMessageLimit,
  hasPaidFeature,
  removeReplyFooter,
  type Tier,
} from "@paytide/shared";

import { BackendError } from "@/services/backend/BackendClient";

import { UnsentEditsError } from "./ChatSession";

/** Prevents a line break after a minus sign, which would make its amount read as positive. */
const WORD_JOINER = "\u2060";

export interface ReplyLine {
  isListItem: boolean;
  spans: { text: string; isBold: boolean }[];
}

/** Splits a reply into paragraphs of lines. Only "- " and "**" are markup: links stay text. */
export function parseReply(text: string): ReplyLine[][] {
  return removeReplyFooter(text)
    .replaceAll("−", `−${WORD_JOINER}`)
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.split("\n").map(parseLine));
}

function parseLine(line: string): ReplyLine {
  const content = line.replace(/^\s*[-*•] +/, "");
  // Splitting on a capture group puts the captured text at the odd indexes.
  const spans = content
    .split(/\*\*(.+?)\*\*/)
    .map((text, index) => ({ text, isBold: index % 2 === 1 }));
  return { isListItem: content !== line, spans: spans.filter(({ text }) => text !== "") };
}

export function describeRemainingMessages(remainingCount: number | null, tier: Tier): string {
  if (remainingCount === null) {
    return "Answers from your own budget";
  }
  return hasPaidFeature(tier, "fullAssistant")
    ? `${formatCount(remainingCount, "message")} left today`
    : `${remainingCount} of ${getDailyMessageLimit(tier)} messages left today`;
}

export function describeSendFailure(error: unknown): string {
  if (error instanceof UnsentEditsError) {
    return "Your changes haven't synced yet";
  }
  if (!(error instanceof BackendError)) {
    return "No reply arrived";
  }
  if (error.kind === "unreachable") {
    return "Couldn't connect";
  }
  return error.refusal?.userMessage ?? "Couldn't get a reply";
}
