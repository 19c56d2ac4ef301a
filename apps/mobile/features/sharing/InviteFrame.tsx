import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { AppText, Column, Screen } from "@/components/ui";
import { useCurrentUser } from "@/store";

import { AvatarPair } from "./MemberAvatar";

interface InviteFrameProps {
  heading: string;
  message?: string;
  ownerEmail?: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of each step between the mailed link and the shared budget. */
export function InviteFrame({
  heading,
  message,
  ownerEmail,
  footer,
  children,
}: InviteFrameProps): ReactElement {
  const user = useCurrentUser();
  // The default, Home, is closed to a signed-out user.
  const onBack = user ? undefined : () => router.dismissTo("/sign-in");
  return (
    <Screen title="Invite" onBack={onBack} footer={footer}>
      <Column fill gap="xl" justify="center">
        <AvatarPair ownerEmail={ownerEmail} partnerEmail={user?.email} />
        <Column gap="sm">
          <AppText variant="title" align="center" role="heading">
            {heading}
          </AppText>
          {message !== undefined && (
            <AppText color="secondary" align="center">
              {message}
            </AppText>
          )}
        </Column>
        {children}
      </Column>
    </Screen>
  );
}
