import type { ReactElement } from "react";

import { Button, Column, ItemRow, Sheet } from "@/components/ui";

export function SharedDataSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet
      title="What the assistant sees"
      subtitle="Replies are written by an AI model outside Paytide, and it can make mistakes."
      onClose={onClose}
      footer={<Button label="Got it" variant="secondary" onPress={onClose} />}
    >
      <Column>
        <ItemRow
          icon="comment"
          title="Sent with each question"
          caption="What you type, your last six questions and their replies, and your pay-cycle dates."
        />
        <ItemRow
          icon="calculator"
          title="Sent when the answer needs it"
          caption="Your balance, buffer, pay, forecast and spending by category, and the names, amounts and dates of bills and set-asides."
        />
        <ItemRow
          icon="lock"
          iconColor="green"
          title="Never sent by the assistant"
          caption="Your e-mail address, notes, receipts, where you shop, vehicles and trips."
        />
        <ItemRow
          icon="hand-pointer-o"
          iconColor="green"
          title="You stay in charge"
          caption="Nothing in your budget changes until you tap. A partner can't see this chat."
        />
      </Column>
    </Sheet>
  );
}
