import { REPORT_SECTIONS, type ReportSection } from "@paytide/shared";
import type { ReactElement } from "react";

import { SwitchInput } from "@/components/forms";
import { RowGroup, Section } from "@/components/ui";

const SECTION_LABELS: Record<ReportSection, { label: string; caption: string }> = {
  chart: { label: "Balance chart", caption: "With its lowest point" },
  cycles: { label: "Pay cycles", caption: "The totals of each cycle" },
  pays: { label: "Expected and actual pay", caption: "With your notes and leave" },
  bills: { label: "Bills", caption: "Each bill and your share" },
  categories: { label: "Spending by category", caption: "Against your caps" },
  setAsides: { label: "Set-asides", caption: "As they stand today" },
  timeline: { label: "Itemised timeline", caption: "Every entry. Adds the most pages" },
};

interface SectionSwitchesProps {
  sections: ReportSection[];
  onChange: (sections: ReportSection[]) => void;
}

export function SectionSwitches({ sections, onChange }: SectionSwitchesProps): ReactElement {
  return (
    <Section title="Include in the PDF">
      <RowGroup>
        {REPORT_SECTIONS.map((section) => (
          <SwitchInput
            key={section}
            {...SECTION_LABELS[section]}
            value={sections.includes(section)}
            onChange={(isIncluded) =>
              onChange(
                isIncluded ? [...sections, section] : sections.filter((other) => other !== section),
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
