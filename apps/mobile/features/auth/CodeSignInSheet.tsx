import type { ComponentProps, ReactElement } from "react";

import { showToast } from "@/services/toast";

import { CodeSheet } from "./CodeSheet";

const PASSWORD_REMOVED_MESSAGE =
  "For your safety, the old password no longer works. You can set a new one in Settings.";
const PASSWORD_KEPT_MESSAGE = "Welcome back. You had an account, so its password hasn't changed.";

/** Signs in with a code, and says so when the password is not the one that the user expects. */
export function CodeSignInSheet(
  props: Omit<ComponentProps<typeof CodeSheet>, "onSignedIn">,
): ReactElement {
  const hasChosenPassword = props.newPassword !== undefined;
  return (
    <CodeSheet
      {...props}
      onSignedIn={({ wasPasswordReplaced }) => {
        if (wasPasswordReplaced !== hasChosenPassword) {
          const message = wasPasswordReplaced ? PASSWORD_REMOVED_MESSAGE : PASSWORD_KEPT_MESSAGE;
          showToast({ type: "info", message });
        }
      }}
    />
  );
}
