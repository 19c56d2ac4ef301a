import { GENERAL_INFORMATION_NOTICE, type ChatMessage } from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Column, Row } from "@/components/ui";

import { bubbleStyles } from "./bubbleStyles";
import { parseReply, type ReplyLine } from "./chatDisplay";
import { OfferCard } from "./OfferCard";

function ReplyLineText({ isListItem, spans }: ReplyLine): ReactElement {
  return (
    <Row align="flex-start">
      {isListItem && (
        <Column aria-hidden>
          <AppText color="accent">•</AppText>
        </Column>
      )}
      <AppText selectable color="secondary">
        {spans.map(({ text, isBold }, index) =>
          isBold ? (
            <AppText key={index} variant="bodyStrong">
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    </Row>
  );
}

export function ReplyBubble({ message }: { message: ChatMessage }): ReactElement {
  return (
    <Column gap="md" style={bubbleStyles.assistant}>
      {parseReply(message.text).map((lines, paragraphIndex) => (
        <Column key={paragraphIndex} gap="xs">
          {lines.map((line, lineIndex) => (
            <ReplyLineText key={lineIndex} {...line} />
          ))}
        </Column>
      ))}
      {message.offers.map((offer) => (
        <OfferCard key={offer.type} offer={offer} messageId={message.id} />
      ))}
      <AppText variant="small" color="muted">
        {GENERAL_INFORMATION_NOTICE}
      </AppText>
    </Column>
  );
}
