import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import {
  Button,
  ItemRow,
  Notice,
  RowGroup,
  Screen,
  Section,
  useConfirmation,
} from "@/components/ui";
import { ReauthenticationSheet, RequestFailureNotice } from "@/features/auth";
import { useCurrentUser, useOwnSubscription } from "@/store";

import { BudgetExportSheet } from "./BudgetExportSheet";
import { useAccountDeletion } from "./useAccountDeletion";

const DELETED_ITEMS = [
  { icon: "line-chart", title: "Your budget", caption: "Income, bills, transactions and logbooks" },
  {
    icon: "camera",
    title: "Your files and chats",
    caption: "Receipt photos, saved reports and assistant messages",
  },
  {
    icon: "users",
    title: "Your sharing",
    caption: "Partners lose your budget, and you leave any shared with you",
  },
] as const;

const FINAL_CONFIRMATION = {
  title: "Delete your account?",
  message: "This can't be undone, even by us.",
  confirmLabel: "Delete for good",
  cancelLabel: "Keep my account",
  isDestructive: true,
};

export function DeleteAccountScreen(): ReactElement {
  const user = useCurrentUser();
  const { tier } = useOwnSubscription();
  const requestConfirmation = useConfirmation();
  const deletion = useAccountDeletion();
  const [openSheet, setOpenSheet] = useState<"export" | "reauthentication" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function confirmDeletion(): Promise<void> {
    closeSheet();
    if (await requestConfirmation(FINAL_CONFIRMATION)) {
      deletion.mutate();
    }
  }

  return (
    <Screen
      title="Delete account"
      subtitle={user?.email}
      footer={
        <Button
          variant="destructive"
          label={deletion.isPending ? "Deleting…" : "Delete my account"}
          isLoading={deletion.isPending}
          onPress={() => setOpenSheet("reauthentication")}
        />
      }
    >
      <RequestFailureNotice error={deletion.error} onRetry={() => deletion.mutate()} />
      {tier !== "free" && (
        <Notice
          tone="amber"
          icon="exclamation-triangle"
          title="Cancel your subscription first"
          message="Your app store keeps charging until you cancel there."
          action={{ label: "Plans", onPress: () => router.navigate("/plans") }}
        />
      )}
      <Section title="What's deleted for good">
        <RowGroup>
          {DELETED_ITEMS.map((item) => (
            <ItemRow key={item.title} {...item} iconColor="red" />
          ))}
        </RowGroup>
      </Section>
      <Notice
        icon="download"
        title="Keep a copy"
        message="You may need your records at tax time."
        action={{ label: "Export", onPress: () => setOpenSheet("export") }}
      />
      {openSheet === "export" && <BudgetExportSheet onClose={closeSheet} />}
      {openSheet === "reauthentication" && user && (
        <ReauthenticationSheet
          email={user.email}
          onConfirmed={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
