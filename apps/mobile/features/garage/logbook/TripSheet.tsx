import {
  buildDeleteChange,
  formatKm,
  getEarlierDate,
  getTripKm,
  isTripUnusuallyLong,
  listRecentPurposes,
  pickChangedFields,
  shortenPurpose,
  type IsoDate,
} from "@paytide/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import {
  ChoiceField,
  DateField,
  DateInput,
  FormSheet,
  MoreOptions,
  TextField,
  useZodForm,
} from "@/components/forms";
import { ChipGroup, Column, useConfirmation } from "@/components/ui";
import { createRecordId, useSaveChanges, useToday } from "@/store";

import { SheetDeleteButton } from "../SheetDeleteButton";
import {
  createTripFormSchema,
  getTripFormValues,
  suggestStartOdo,
  type TripFormContext,
  type TripFormFields,
} from "./tripForm";
import { TripReadingFields } from "./TripReadingFields";

const RECENT_PURPOSE_COUNT = 4;
const USE_OPTIONS = [
  { value: true, label: "Business", icon: "briefcase" },
  { value: false, label: "Private", icon: "home" },
] as const;

export function TripSheet({
  onClose,
  ...context
}: TripFormContext & { onClose: () => void }): ReactElement {
  const { logbook, trips, trip } = context;
  const today = useToday();
  const saveChanges = useSaveChanges();
  const requestConfirmation = useConfirmation();
  const maxDate = getEarlierDate(today, logbook.endDate);
  const form = useZodForm(createTripFormSchema(context), getTripFormValues(context, maxDate));
  const {
    control,
    formState: { errors, isSubmitted },
  } = form;
  const [date, business, purpose] = useWatch({ control, name: ["date", "business", "purpose"] });
  const recentPurposes = listRecentPurposes(
    trips.filter((other) => other.business === business),
    RECENT_PURPOSE_COUNT,
  );

  function changeDate(nextDate: IsoDate): void {
    const { startOdo, endOdo } = form.getValues();
    if (endOdo === "" && startOdo === String(suggestStartOdo(context, date))) {
      form.setValue("startOdo", String(suggestStartOdo(context, nextDate)));
    }
    form.setValue("date", nextDate, { shouldDirty: true });
    // A new date can resolve an error that is shown on a reading.
    if (isSubmitted) {
      void form.trigger();
    }
  }

  function confirmDistance(values: TripFormFields): Promise<boolean> {
    return requestConfirmation({
      title: `Was this trip ${formatKm(getTripKm(values))}?`,
      message: `It runs from ${formatKm(values.startOdo)} to ${formatKm(values.endOdo)}. A mistyped reading would change your business use.`,
      confirmLabel: "Yes, save it",
    });
  }

  async function saveTrip(values: TripFormFields): Promise<boolean> {
    if (isTripUnusuallyLong(values) && !(await confirmDistance(values))) {
      return false;
    }
    const fields = { ...(trip ? pickChangedFields(trip, values) : values), logbookId: logbook.id };
    return saveChanges([{ recordType: "trip", recordId: trip?.id ?? createRecordId(), fields }], {
      successMessage: `${formatKm(getTripKm(values))} trip saved`,
    });
  }

  function deleteTrip(tripId: string): Promise<boolean> {
    return saveChanges([buildDeleteChange("trip", tripId)], {
      successMessage: "Trip deleted",
      canUndo: true,
    });
  }

  return (
    <FormSheet
      title={trip ? "Edit trip" : "New trip"}
      form={form}
      onSubmit={saveTrip}
      onClose={onClose}
      secondaryButton={
        trip && <SheetDeleteButton onDelete={() => deleteTrip(trip.id)} onClose={onClose} />
      }
    >
      <DateInput
        label="Date"
        value={date}
        onChange={changeDate}
        error={errors.date?.message}
        initialDate={date}
        minDate={logbook.startDate}
        maxDate={maxDate}
      />
      <TripReadingFields control={control} />
      <ChoiceField control={control} name="business" label="Type of trip" options={USE_OPTIONS} />
      <Column gap="sm">
        <TextField
          control={control}
          name="purpose"
          label="Purpose"
          placeholder={business ? "Who you saw or what you did" : "Optional"}
        />
        {recentPurposes.length > 0 && (
          <ChipGroup
            label="Recent purposes"
            options={recentPurposes.map((value) => ({ value, label: shortenPurpose(value) }))}
            value={purpose}
            onChange={(value) =>
              form.setValue("purpose", value, { shouldDirty: true, shouldValidate: isSubmitted })
            }
          />
        )}
      </Column>
      <MoreOptions isInitiallyOpen={Boolean(trip?.endDate)} hasError={errors.endDate !== undefined}>
        <DateField
          control={control}
          name="endDate"
          label="Day it ended"
          placeholder="The same day"
          isOptional
          initialDate={date}
          minDate={logbook.startDate}
          maxDate={maxDate}
        />
      </MoreOptions>
    </FormSheet>
  );
}
