import type { ReactElement } from "react";

import { useCurrentUser } from "@/store";

import { CodeSheet } from "./CodeSheet";

interface VerifyEmailSheetProps {
  /** Called once the user's ID token says that the address is verified. */
  onVerified: () => void;
  onClose: () => void;
}

/** Verifies the signed-in user's address. They keep their password and their other sign-ins. */
export function VerifyEmailSheet({
  onVerified,
  onClose,
}: VerifyEmailSheetProps): ReactElement | null {
  const user = useCurrentUser();
  return (
    user && (
      <CodeSheet
        title="Verify your e-mail"
        email={user.email}
        onSignedIn={() => onVerified()}
        onClose={onClose}
      />
    )
  );
}
