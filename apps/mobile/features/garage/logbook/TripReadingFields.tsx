import { formatKm, getTripKm } from "@paytide/shared";
import type { ReactElement } from "react";
import { useController, useFormState, useWatch, type Control } from "react-hook-form";

import { FieldFrame, TextBox } from "@/components/forms";
import { AppText, Column, Row } from "@/components/ui";

import { odometerTextSchema } from "../fieldSchemas";
import type { TripFormFields, TripFormValues } from "./tripForm";

interface TripReadingFieldsProps {
  control: Control<TripFormValues, unknown, TripFormFields>;
}

interface ReadingInputProps extends TripReadingFieldsProps {
  name: "startOdo" | "endOdo";
  label: string;
}

function ReadingInput({ control, name, label }: ReadingInputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: ["startOdo", "endOdo"] } });
  return (
    <Column fill>
      <FieldFrame label={label}>
        <TextBox
          ref={ref}
          label={label}
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={fieldState.invalid}
          trailing={<AppText color="muted">km</AppText>}
        />
      </FieldFrame>
    </Column>
  );
}

function describeDistance(readingTexts: readonly string[]): string {
  const [startOdo, endOdo] = readingTexts.map((text) => odometerTextSchema.safeParse(text).data);
  return startOdo !== undefined && endOdo !== undefined && endOdo > startOdo
    ? `${formatKm(getTripKm({ startOdo, endOdo }))} travelled`
    : "Driven since the last trip? Change the start reading.";
}

/** Both readings side by side. They share one line for errors, which can name another trip. */
export function TripReadingFields({ control }: TripReadingFieldsProps): ReactElement {
  const readingTexts = useWatch({ control, name: ["startOdo", "endOdo"] });
  const { errors } = useFormState({ control });
  const error = errors.startOdo ?? errors.endOdo;

  return (
    <Column gap="sm">
      <Row gap="md">
        <ReadingInput control={control} name="startOdo" label="Start reading" />
        <ReadingInput control={control} name="endOdo" label="End reading" />
      </Row>
      <AppText
        variant="caption"
        color={error ? "red" : "muted"}
        role={error && "alert"}
        aria-live="polite"
      >
        {error?.message ?? describeDistance(readingTexts)}
      </AppText>
    </Column>
  );
}
