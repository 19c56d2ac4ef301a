import {
  formatBusinessPercent,
  formatIncomeYear,
  formatKm,
  listServedIncomeYears,
  type LogbookReport,
} from "@paytide/shared";
import { useState, type ReactElement } from "react";

import {
  AppText,
  ChipGroup,
  ItemRow,
  MoneyText,
  RowGroup,
  Section,
  SummaryRow,
} from "@/components/ui";

import { YearReadingsSheet } from "./YearReadingsSheet";

interface IncomeYearSectionProps {
  report: LogbookReport;
  onSelectYear: (incomeYear: number) => void;
}

export function IncomeYearSection({ report, onSelectYear }: IncomeYearSectionProps): ReactElement {
  const { vehicle, logbook, incomeYear, yearReadings, costs, summary, today } = report;
  const [isEditing, setIsEditing] = useState(false);
  const yearOptions = listServedIncomeYears(logbook, today).map((value) => ({
    value,
    label: formatIncomeYear(value),
  }));

  function renderReading(title: string, caption: string, reading: number | null): ReactElement {
    const trailing = (
      <AppText variant="bodyStrong" color={reading === null ? "accent" : "text"}>
        {reading === null ? "Add" : formatKm(reading)}
      </AppText>
    );
    return (
      <ItemRow
        title={title}
        caption={caption}
        trailing={trailing}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
    );
  }

  return (
    <Section title={`Income year ${formatIncomeYear(incomeYear)}`}>
      {yearOptions.length > 1 && (
        <ChipGroup
          label="Income year"
          options={yearOptions}
          value={incomeYear}
          onChange={onSelectYear}
        />
      )}
      <RowGroup>
        <SummaryRow label="Fuel">
          <MoneyText amount={costs.fuel} />
        </SummaryRow>
        <SummaryRow label="Service">
          <MoneyText amount={costs.service} />
        </SummaryRow>
        <SummaryRow label="Recorded costs">
          <MoneyText amount={costs.total} />
        </SummaryRow>
        <SummaryRow
          label="Business share"
          badge={{ label: formatBusinessPercent(summary.businessPercent) }}
          isTotal
        >
          <MoneyText amount={costs.businessShare} color="green" />
        </SummaryRow>
      </RowGroup>
      <AppText variant="caption" color="muted">
        The same percentage applies to rego, insurance, loan interest and depreciation, so keep
        those records too.
      </AppText>
      <RowGroup>
        {renderReading("Opening odometer", `1 July ${incomeYear}`, yearReadings.openingOdo)}
        {renderReading("Closing odometer", `30 June ${incomeYear + 1}`, yearReadings.closingOdo)}
      </RowGroup>
      {isEditing && (
        <YearReadingsSheet
          vehicleId={vehicle.id}
          incomeYear={incomeYear}
          readings={yearReadings}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
