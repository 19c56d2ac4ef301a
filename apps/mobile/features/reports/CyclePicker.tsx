import { formatDate, getPayCycle, type DateRange } from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FieldFrame, PickerButton } from "@/components/forms";
import { AppText, Chip, ChipLayout, Column, IconButton, Row, Sheet } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { listCyclesOfYear } from "./rangeSelection";

interface CyclePickerProps {
  label: string;
  range: DateRange;
  /** The end of `range` whose cycle this picker shows. */
  boundary: keyof DateRange;
  onChange: (cycle: DateRange) => void;
}

export function CyclePicker({ label, range, boundary, onChange }: CyclePickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const date = range[boundary];
  const cycle = getPayCycle(useBudgetData(), { today: useToday(), date });
  const partialHint = `Part, ${boundary === "startDate" ? "from" : "to"} ${formatDate(date, "dayMonth")}`;

  function selectCycle(selectedCycle: DateRange): void {
    setIsOpen(false);
    onChange(selectedCycle);
  }

  return (
    <Column fill>
      <FieldFrame label={label} hint={cycle[boundary] === date ? undefined : partialHint}>
        <PickerButton
          label={label}
          valueText={formatDate(cycle.startDate, "dayMonthYear")}
          placeholder="Choose"
          trailingIcon="chevron-down"
          isOpen={isOpen}
          isInvalid={false}
          onPress={() => setIsOpen(true)}
        />
      </FieldFrame>
      {isOpen && (
        <Sheet
          title={label}
          subtitle="Choose a cycle by its first day."
          onClose={() => setIsOpen(false)}
        >
          <CycleGrid selectedCycle={cycle} onSelect={selectCycle} />
        </Sheet>
      )}
    </Column>
  );
}

interface CycleGridProps {
  selectedCycle: DateRange;
  onSelect: (cycle: DateRange) => void;
}

function CycleGrid({ selectedCycle, onSelect }: CycleGridProps): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const [year, setYear] = useState(Number(selectedCycle.startDate.slice(0, 4)));

  return (
    <Column gap="md">
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label="Previous year"
          isDisabled={listCyclesOfYear(budgetData, today, year - 1).length === 0}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="heading" aria-live="polite">
          {year}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next year"
          isDisabled={listCyclesOfYear(budgetData, today, year + 1).length === 0}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <ChipLayout role="radiogroup" aria-label={`Pay cycles of ${year}`}>
        {listCyclesOfYear(budgetData, today, year).map((cycle) => (
          <View key={cycle.startDate} style={styles.cell}>
            <Chip
              role="radio"
              label={formatDate(cycle.startDate, "dayMonth")}
              isSelected={cycle.startDate === selectedCycle.startDate}
              onPress={() => onSelect(cycle)}
            />
          </View>
        ))}
      </ChipLayout>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Four to a row, with room for the gaps.
  cell: { width: "23.4%" },
});
