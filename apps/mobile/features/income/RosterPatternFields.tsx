import { LIMITS } from "@paytide/shared";
import type { ReactElement } from "react";
import { useFieldArray, useFormContext, useWatch } from "react-hook-form";

import { FieldFrame } from "@/components/forms";
import { Button, ChipGroup, Column } from "@/components/ui";

import type { IncomeFormValues } from "./incomeForm";
import { RosterBlockFields } from "./RosterBlockFields";
import { findRosterPreset, getBlockName, ROSTER_PRESETS, type RosterPreset } from "./rosterPresets";

const PRESET_OPTIONS = ROSTER_PRESETS.map((preset) => ({ value: preset, label: preset.label }));

export function RosterPatternFields(): ReactElement {
  const { control, setValue } = useFormContext<IncomeFormValues>();
  const { fields, append, remove, replace } = useFieldArray({
    control,
    name: "roster.extraBlocks",
  });
  const { firstBlock, extraBlocks } = useWatch({ control, name: "roster" });
  const blocks = [firstBlock, ...extraBlocks];

  /** Keeps the rates that are already typed. */
  function applyPreset({ blocks: [firstDays, ...extraDays] }: RosterPreset): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue("roster.firstBlock.onDays", firstDays.onDays, options);
    setValue("roster.firstBlock.offDays", firstDays.offDays, options);
    replace(
      extraDays.map((days, index) => ({
        ...days,
        ratePerShift: extraBlocks[index]?.ratePerShift ?? "",
      })),
    );
  }

  return (
    <Column gap="md">
      <FieldFrame label="Roster pattern">
        <ChipGroup
          label="Roster pattern"
          options={PRESET_OPTIONS}
          value={findRosterPreset(blocks)}
          onChange={applyPreset}
        />
      </FieldFrame>
      <RosterBlockFields
        blockIndex={0}
        blockName={fields.length > 0 ? getBlockName(blocks, 0) : undefined}
      />
      {fields.map(({ id }, index) => (
        <RosterBlockFields
          key={id}
          blockIndex={index + 1}
          blockName={getBlockName(blocks, index + 1)}
          onRemove={() => remove(index)}
        />
      ))}
      {blocks.length < LIMITS.maxRosterBlockCount && (
        <Button
          variant="outline"
          icon="plus"
          label="Add another block of shifts"
          onPress={() => append({ onDays: "", offDays: "", ratePerShift: "" })}
        />
      )}
    </Column>
  );
}
