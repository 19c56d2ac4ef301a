import { renderSection, renderTable, type HtmlContent } from "../../documents";
import type { SetAsideState } from "../../forecast";
import type { Report } from "../types";
import { buildSumColumn } from "./buildSumColumn";
import { renderWithRemark, type Formatters } from "./formatters";

const STATUS_REMARKS: Record<SetAsideState["status"], string> = {
  open: "",
  settled: "bill settled",
  closed: "closed",
};

export function renderSetAsides(
  { setAsides, today }: Report,
  { formatAmount, formatDay }: Formatters,
): HtmlContent {
  const title = "Set-asides";
  if (setAsides.length === 0) {
    return renderSection({ title, description: "No money is set aside." }, null);
  }
  const description = `Money reserved for large costs, as it stood on ${formatDay(today)}. Reserving it does not change the balance.`;
  return renderSection(
    { title, description },
    renderTable(setAsides, [
      {
        heading: "Set-aside",
        widthPercent: 38,
        renderCell: ({ setAside, status }) =>
          renderWithRemark(setAside.name, STATUS_REMARKS[status]),
        total: "Total",
      },
      { heading: "Due", widthPercent: 14, renderCell: (state) => formatDay(state.dueDate) },
      buildSumColumn("Target", setAsides, (state) => state.setAside.target, formatAmount),
      buildSumColumn("Put aside", setAsides, (state) => state.setAside.saved, formatAmount),
      buildSumColumn(
        "To go",
        setAsides,
        (state) => (state.status === "open" ? state.shortfallAmount : 0),
        formatAmount,
      ),
    ]),
  );
}
