import { userSettingsSchema } from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Card, ChipGroup, Column, IconButton, Row } from "@/components/ui";
import { useSaveUserSettings, useUserSettings } from "@/store";

import { describeLeadDays } from "./reminderDisplay";

const PRESETS = [
  { value: 1, label: "1 day" },
  { value: 3, label: "3 days" },
  { value: 7, label: "7 days" },
  { value: 14, label: "14 days" },
];

function isValidLeadDays(leadDays: number): boolean {
  return userSettingsSchema.shape.reminderLeadDays.safeParse(leadDays).success;
}

export function LeadDaysCard(): ReactElement {
  const { reminderLeadDays } = useUserSettings();
  const saveSettings = useSaveUserSettings();
  const saveLeadDays = (leadDays: number): Promise<boolean> =>
    saveSettings({ reminderLeadDays: leadDays });

  return (
    <Card>
      <Row gap="xs">
        <Column fill>
          <AppText variant="caption" color="muted">
            Remind me at 9 am
          </AppText>
          <AppText variant="subtitle" aria-live="polite">
            {describeLeadDays(reminderLeadDays)}
          </AppText>
        </Column>
        <IconButton
          icon="minus"
          label="One day less notice"
          isDisabled={!isValidLeadDays(reminderLeadDays - 1)}
          onPress={() => saveLeadDays(reminderLeadDays - 1)}
        />
        <IconButton
          icon="plus"
          label="One day more notice"
          isDisabled={!isValidLeadDays(reminderLeadDays + 1)}
          onPress={() => saveLeadDays(reminderLeadDays + 1)}
        />
      </Row>
      <ChipGroup
        label="Days of notice"
        options={PRESETS}
        value={reminderLeadDays}
        onChange={saveLeadDays}
      />
    </Card>
  );
}
