import {
  GENERAL_INFORMATION_NOTICE,
  getRequiredTier,
  hasPaidFeature,
  TIER_LABELS,
} from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText, ItemRow, RowGroup, Screen, Section } from "@/components/ui";
import { BufferSettingRow } from "@/features/settings";
import { useBudgetAccess } from "@/store";

import { MENU_GROUPS, type MenuItem } from "./menuGroups";

function MenuRow({ route, paidFeature, ...rowProps }: MenuItem): ReactElement {
  const { tier } = useBudgetAccess();
  const needsUpgrade = paidFeature !== undefined && !hasPaidFeature(tier, paidFeature);
  return (
    <ItemRow
      {...rowProps}
      badge={needsUpgrade ? { label: TIER_LABELS[getRequiredTier(paidFeature)] } : undefined}
      hasChevron
      onPress={() => router.navigate(route)}
    />
  );
}

export function MoreMenuScreen(): ReactElement {
  return (
    <Screen isTab title="More">
      <RowGroup>
        <BufferSettingRow />
      </RowGroup>
      {MENU_GROUPS.map(({ title, items }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {items.map((item) => (
              <MenuRow key={item.route} {...item} />
            ))}
          </RowGroup>
        </Section>
      ))}
      <AppText variant="caption" color="muted" align="center">
        {GENERAL_INFORMATION_NOTICE}
      </AppText>
    </Screen>
  );
}
