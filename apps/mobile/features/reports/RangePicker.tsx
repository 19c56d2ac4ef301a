import { getHorizonDate, type DateRange } from "@paytide/shared";
import type { ReactElement } from "react";

import { DateInput } from "@/components/forms";
import { ChipGroup, Row } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { CyclePicker } from "./CyclePicker";
import { listModeOptions, setRangeEnd, setRangeStart, type RangeSelection } from "./rangeSelection";

interface RangePickerProps {
  mode: RangeSelection["mode"];
  range: DateRange;
  onChange: (selection: RangeSelection) => void;
}

export function RangePicker({ mode, range, onChange }: RangePickerProps): ReactElement {
  const options = listModeOptions(useBudgetData(), useToday());
  return (
    <>
      <ChipGroup
        label="Report range"
        options={options}
        value={mode === "cycles" ? null : mode}
        onChange={(value) =>
          onChange(value === "customDates" ? { mode: value, range } : { mode: value })
        }
      />
      {mode === "customDates" ? (
        <DateInputs range={range} onChange={(value) => onChange({ mode, range: value })} />
      ) : (
        <CycleInputs
          range={range}
          onChange={(value) => onChange({ mode: "cycles", range: value })}
        />
      )}
    </>
  );
}

interface RangeInputsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

function CycleInputs({ range, onChange }: RangeInputsProps): ReactElement {
  return (
    <Row align="flex-start">
      <CyclePicker
        label="From cycle"
        range={range}
        boundary="startDate"
        onChange={(cycle) => onChange(setRangeStart(range, cycle))}
      />
      <CyclePicker
        label="To cycle"
        range={range}
        boundary="endDate"
        onChange={(cycle) => onChange(setRangeEnd(range, cycle))}
      />
    </Row>
  );
}

function DateInputs({ range, onChange }: RangeInputsProps): ReactElement {
  const today = useToday();
  const limits = { initialDate: today, maxDate: getHorizonDate(today) };
  return (
    <>
      <DateInput
        {...limits}
        label="First day"
        value={range.startDate}
        onChange={(date) => onChange(setRangeStart(range, { startDate: date, endDate: date }))}
      />
      <DateInput
        {...limits}
        label="Last day"
        value={range.endDate}
        onChange={(date) => onChange(setRangeEnd(range, { startDate: date, endDate: date }))}
      />
    </>
  );
}
