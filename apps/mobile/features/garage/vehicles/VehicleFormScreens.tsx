import {
  ELECTRIC_FUEL_TYPE,
  pickChangedFields,
  planVehicleDeletion,
  type RecordFields,
  type Vehicle,
} from "@paytide/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { ChoiceField, FormScreen, NumberField, TextField, useZodForm } from "@/components/forms";
import {
  Button,
  Column,
  DeletedRecordScreen,
  navigateBack,
  Row,
  useConfirmation,
} from "@/components/ui";
import { createRecordId, useBudgetData, useSaveChanges } from "@/store";

import { useRouteVehicle } from "./useRouteVehicle";
import { FUEL_TYPE_OPTIONS, getVehicleFormValues, vehicleFormSchema } from "./vehicleForm";

function DeleteVehicleButton({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const budgetData = useBudgetData();
  const saveChanges = useSaveChanges();
  const requestConfirmation = useConfirmation();

  async function deleteVehicle(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${vehicle.name}?`,
      message:
        "Its fuel, service and logbook records go too, so export any logbook you need for tax first. Expenses you logged stay in Transactions.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    const changes = planVehicleDeletion(budgetData, vehicle.id);
    if (isConfirmed && (await saveChanges(changes, { successMessage: "Vehicle deleted" }))) {
      router.dismissTo("/garage");
    }
  }

  return (
    <Button variant="destructive" icon="trash" label="Delete vehicle" onPress={deleteVehicle} />
  );
}

function VehicleForm({ vehicle }: { vehicle?: Vehicle }): ReactElement {
  const saveChanges = useSaveChanges();
  const [initialVehicle] = useState(vehicle);
  const [recordId] = useState(() => vehicle?.id ?? createRecordId());
  const form = useZodForm(vehicleFormSchema, getVehicleFormValues(vehicle));
  const { control } = form;
  const isElectric = useWatch({ control, name: "fuelType" }) === ELECTRIC_FUEL_TYPE;

  function saveVehicle(values: RecordFields<"vehicle">): Promise<boolean> {
    const fields = initialVehicle ? pickChangedFields(initialVehicle, values) : values;
    return saveChanges([{ recordType: "vehicle", recordId, fields }]);
  }

  return (
    <FormScreen
      title={vehicle ? "Edit vehicle" : "New vehicle"}
      form={form}
      onSubmit={saveVehicle}
      onSaved={vehicle ? navigateBack : () => router.replace(`/garage/${recordId}`)}
    >
      <TextField control={control} name="name" label="Name" placeholder="Work car" />
      <Row gap="md" align="flex-start">
        <Column fill>
          <TextField
            control={control}
            name="make"
            label="Make"
            placeholder="Toyota"
            autoCapitalize="words"
          />
        </Column>
        <Column fill>
          <TextField
            control={control}
            name="model"
            label="Model"
            placeholder="RAV4"
            autoCapitalize="words"
          />
        </Column>
      </Row>
      <TextField
        control={control}
        name="plate"
        label="Number plate"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField control={control} name="fuelType" label="Runs on" options={FUEL_TYPE_OPTIONS} />
      <NumberField
        control={control}
        name="engineCapacityCc"
        label="Engine size"
        unit="cc"
        inputMode="decimal"
        hint={
          isElectric
            ? "Leave this empty for an electric car."
            : "Such as 2487, or 2.5 for litres. A logbook needs it."
        }
      />
      {vehicle && <DeleteVehicleButton vehicle={vehicle} />}
    </FormScreen>
  );
}

export function NewVehicleScreen(): ReactElement {
  return <VehicleForm />;
}

export function EditVehicleScreen(): ReactElement {
  const vehicle = useRouteVehicle();
  return vehicle ? (
    <VehicleForm key={vehicle.id} vehicle={vehicle} />
  ) : (
    <DeletedRecordScreen title="Edit vehicle" />
  );
}
