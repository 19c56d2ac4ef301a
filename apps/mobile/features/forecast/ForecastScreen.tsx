import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button, EmptyState, IconButton, Screen } from "@/components/ui";
import { useBudgetData } from "@/store";

import { ForecastList } from "./ForecastList";
import { hasForecastInput } from "./forecastOverview";

export function ForecastScreen(): ReactElement {
  const hasInput = hasForecastInput(useBudgetData());
  return (
    <Screen
      isTab
      title="Forecast"
      isScrollable={!hasInput}
      actions={
        <>
          <IconButton
            icon="calendar"
            label="Calendar"
            onPress={() => router.navigate("/calendar")}
          />
          <IconButton
            icon="file-pdf-o"
            label="Reports"
            onPress={() => router.navigate("/reports")}
          />
        </>
      }
    >
      {hasInput ? <ForecastList /> : <EmptyForecast />}
    </Screen>
  );
}

function EmptyForecast(): ReactElement {
  return (
    <>
      <EmptyState
        icon="line-chart"
        title="See where your balance is heading"
        message="Add your pay and bills to chart every day from now to five years ahead."
        action={{ label: "Add your pay", onPress: () => router.navigate("/income/new") }}
      />
      <Button variant="secondary" label="Add a bill" onPress={() => router.navigate("/bill/new")} />
    </>
  );
}
