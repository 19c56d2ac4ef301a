import { GENERAL_INFORMATION_NOTICE } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ItemRow, Notice, RowGroup, Screen, Section } from "@/components/ui";
import { ContactSheet } from "@/features/auth";
import { ReminderPreferences } from "@/features/reminders";
import { useCurrentUser } from "@/store";

import { AccountRows } from "./AccountRows";
import { BudgetDetailsRow } from "./BudgetDetailsRow";
import { BudgetExportSheet } from "./BudgetExportSheet";
import { BufferSettingRow } from "./BufferSettingRow";
import { CurrencyDisplayRow } from "./CurrencyDisplayRow";
import { SheetRow } from "./SheetRow";
import { SignOutRow } from "./SignOutRow";

export function SettingsScreen(): ReactElement | null {
  const user = useCurrentUser();
  if (!user) {
    return null;
  }
  return (
    <Screen title="Settings">
      <AccountRows user={user} />
      <Section title="Budget">
        <RowGroup>
          <BufferSettingRow />
          <BudgetDetailsRow />
          <CurrencyDisplayRow />
        </RowGroup>
      </Section>
      <Section title="Reminders">
        <ReminderPreferences />
      </Section>
      <Section title="Data and support">
        <RowGroup>
          <SheetRow
            icon="download"
            title="Export"
            caption="Your budget as CSV or JSON"
            renderSheet={(closeSheet) => <BudgetExportSheet onClose={closeSheet} />}
          />
          <SheetRow
            icon="life-ring"
            title="Contact us"
            caption="Questions and feedback"
            renderSheet={(closeSheet) => (
              <ContactSheet initialEmail={user.email} onClose={closeSheet} />
            )}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <SignOutRow />
        <ItemRow
          icon="trash"
          iconColor="red"
          title="Delete account"
          titleColor="red"
          hasChevron
          onPress={() => router.navigate("/settings/delete-account")}
        />
      </RowGroup>
      <Notice icon="info-circle" message={GENERAL_INFORMATION_NOTICE} />
    </Screen>
  );
}
