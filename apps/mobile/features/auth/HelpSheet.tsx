import { useState, type ReactElement } from "react";

import { ItemRow, RowGroup, Sheet } from "@/components/ui";

import { ContactSheet } from "./ContactSheet";
import { PasswordResetSheet } from "./PasswordResetSheet";

interface HelpSheetProps {
  initialEmail: string;
  onClose: () => void;
}

export function HelpSheet(props: HelpSheetProps): ReactElement {
  const [topic, setTopic] = useState<"passwordReset" | "contact" | null>(null);

  if (topic === "passwordReset") {
    return <PasswordResetSheet {...props} />;
  }
  if (topic === "contact") {
    return <ContactSheet {...props} />;
  }
  return (
    <Sheet title="Need help?" subtitle="Let's get you back to your budget." onClose={props.onClose}>
      <RowGroup>
        <ItemRow
          icon="key"
          title="Reset my password"
          caption="Get a link by e-mail"
          hasChevron
          onPress={() => setTopic("passwordReset")}
        />
        <ItemRow
          icon="life-ring"
          title="Contact us"
          caption="Send the Paytide team a message"
          hasChevron
          onPress={() => setTopic("contact")}
        />
      </RowGroup>
    </Sheet>
  );
}
