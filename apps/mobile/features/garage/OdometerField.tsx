import { formatKm, getLatestOdometer } from "@paytide/shared";
import { useMemo, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { NumberField, type FieldBinding } from "@/components/forms";
import { useBudgetData } from "@/store";

interface OdometerFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  label: string;
  vehicleId: string;
}

/** A reading, with the vehicle's highest recorded one as its hint. */
export function OdometerField<Values extends FieldValues>({
  vehicleId,
  ...fieldProps
}: OdometerFieldProps<Values>): ReactElement {
  const budgetData = useBudgetData();
  const odometer = useMemo(() => getLatestOdometer(budgetData, vehicleId), [budgetData, vehicleId]);
  const hint = odometer === null ? undefined : `Latest recorded: ${formatKm(odometer)}`;
  return <NumberField unit="km" hint={hint} {...fieldProps} />;
}
