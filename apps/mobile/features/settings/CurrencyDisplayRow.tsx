import { currencySymbolSchema, formatCents } from "@paytide/shared";
import type { ReactElement } from "react";

import { Button, Card, ChipGroup, MoneyText, Sheet } from "@/components/ui";
import { useSaveUserSettings, useUserSettings } from "@/store";

import { SheetRow } from "./SheetRow";

const TITLE = "Currency display";
const EXAMPLE_AMOUNT = 125_000;
const SYMBOL_OPTIONS = currencySymbolSchema.options.map((value) => ({ value, label: value }));

export function CurrencyDisplayRow(): ReactElement {
  const { currencySymbol } = useUserSettings();
  const saveSettings = useSaveUserSettings();
  return (
    <SheetRow
      icon="usd"
      title={TITLE}
      caption={`Shown as ${formatCents(EXAMPLE_AMOUNT, { currencySymbol })}`}
      renderSheet={(closeSheet) => (
        <Sheet
          title={TITLE}
          subtitle="Amounts are always Australian dollars."
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <Card>
            <MoneyText amount={EXAMPLE_AMOUNT} variant="figure" align="center" />
          </Card>
          <ChipGroup
            label="Currency symbol"
            options={SYMBOL_OPTIONS}
            value={currencySymbol}
            onChange={(symbol) => saveSettings({ currencySymbol: symbol })}
          />
        </Sheet>
      )}
    />
  );
}
