import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { parseRouteDate } from "@/features/calendar";
import { useToday } from "@/store";

import { LeaveEditor, type LeaveSelection } from "./LeaveEditor";
import { LeaveOverview } from "./LeaveOverview";

/** Opens on the month of the route's `date`, or on this month. */
export function LeavePlannerScreen(): ReactElement {
  const today = useToday();
  const { date } = useLocalSearchParams();
  const [monthDate, setMonthDate] = useState(parseRouteDate(date, today));
  const [selection, setSelection] = useState<LeaveSelection | null>(null);
  const monthProps = { monthDate, onChangeMonth: setMonthDate };

  return selection ? (
    <LeaveEditor {...monthProps} {...selection} onClose={() => setSelection(null)} />
  ) : (
    <LeaveOverview {...monthProps} onSelect={setSelection} />
  );
}
