import {
  buildWidgetEntries,
  computeWidgetFigures,
  listWidgetDates,
  OPEN_APP_WIDGET_CONTENT,
  SIGNED_OUT_WIDGET_CONTENT,
  type WidgetFigures,
} from "@paytide/shared";
import { useEffect } from "react";

import { deferSteps } from "@/services/deferSteps";
import { useServices } from "@/services/ServicesProvider";
import { useCashflowData, useSessionStatus, useToday, useUserSettings } from "@/store";

function logWidgetError(error: unknown): void {
  console.warn("Updating the widget failed", error);
}

/** Updates the home-screen widget after each edit and sync. It must stay mounted while signed out. */
export function WidgetSync(): null {
  const { widget } = useServices();
  const status = useSessionStatus();
  const budgetData = useCashflowData();
  const today = useToday();
  const { bufferAmount, currencySymbol } = useUserSettings();
  const hasBudget = status === "ready" || status === "needsSetup";

  useEffect(() => {
    if (status === "signedOut" || status === "firstSync") {
      const content = status === "signedOut" ? SIGNED_OUT_WIDGET_CONTENT : OPEN_APP_WIDGET_CONTENT;
      widget.setEntries([{ startTime: Date.now(), content }]).catch(logWidgetError);
    }
  }, [widget, status]);

  useEffect(() => {
    if (!hasBudget) {
      return undefined;
    }
    const dailyFigures: WidgetFigures[] = [];
    const daySteps = listWidgetDates(today).map((date) => () => {
      dailyFigures.push(computeWidgetFigures(budgetData, date, { bufferAmount, currencySymbol }));
    });
    function publishEntries(): void {
      const timeZone = budgetData.budget.timezone;
      const entries = buildWidgetEntries(dailyFigures, { today, timeZone });
      widget.setEntries(entries).catch(logWidgetError);
    }
    return deferSteps([...daySteps, publishEntries]);
  }, [widget, hasBudget, budgetData, today, bufferAmount, currencySymbol]);

  return null;
}
