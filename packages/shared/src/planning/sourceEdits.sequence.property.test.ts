import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { listDatedAmounts } from "@test/budgetQueries";
import { saveEdits } from "@test/planning/sourceActions";
import {
  listSourceStates,
  sourceHistoryArbitrary,
  type SourceState,
} from "@test/planning/sourceHistories";

import { addDays } from "../calendar";
import { listPayCycles } from "../forecast";
import type { BudgetData } from "../model";

function assertForEachState(assertState: (state: SourceState) => void) {
  fc.assert(
    fc.property(sourceHistoryArbitrary, (history) =>
      listSourceStates(history).forEach(assertState),
    ),
    { numRuns: 500 },
  );
}

function describeFigures(budgetData: BudgetData, today: string, endDate = "2027-04-30") {
  const cycles = listPayCycles(budgetData, { today, startDate: "2026-12-15", endDate });
  return {
    events: listDatedAmounts(budgetData, endDate, today).filter(([, amount]) => amount !== 0),
    cycleStartDates: cycles.map(({ startDate }) => startDate),
  };
}

function isSourceActive({ bills, incomeSources }: BudgetData) {
  return [...bills, ...incomeSources][0].active;
}

describe("after any history of edits and overrides", () => {
  it("a rename changes no event or pay cycle", () => {
    assertForEachState(({ budgetData, today }) => {
      const renamedData = saveEdits(budgetData, today, [{ name: "Renamed" }]);

      expect(describeFigures(renamedData, today)).toEqual(describeFigures(budgetData, today));
    });
  });

  it("a pause and a resume on one day change no event or pay cycle", () => {
    assertForEachState(({ budgetData, today }) => {
      const edits = [{ active: false }, { active: isSourceActive(budgetData) }];

      const resumedData = saveEdits(budgetData, today, edits);

      expect(describeFigures(resumedData, today)).toEqual(describeFigures(budgetData, today));
    });
  });

  it("a pause or a resume changes no past event", () => {
    assertForEachState(({ budgetData, today }) => {
      const yesterday = addDays(today, -1);

      const toggledData = saveEdits(budgetData, today, [{ active: !isSourceActive(budgetData) }]);

      expect(describeFigures(toggledData, today, yesterday).events).toEqual(
        describeFigures(budgetData, today, yesterday).events,
      );
    });
  });
});
