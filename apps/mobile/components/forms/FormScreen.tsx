import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { Button, Column, navigateBack, Screen, type ScreenProps } from "../ui";
import { useDiscardConfirmation } from "./useDiscardConfirmation";
import { useFormSubmit, type FormSubmitOptions } from "./useFormSubmit";

interface FormScreenProps<Input extends FieldValues, Output>
  extends
    FormSubmitOptions<Input, Output>,
    Pick<ScreenProps, "title" | "subtitle" | "actions" | "children"> {
  submitLabel?: string;
}

/** A full-screen form. It goes back after a save, and asks before it discards input. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  onSubmit,
  onSaved = navigateBack,
  hasUnsavedDefaults,
  submitLabel = "Save",
  children,
  ...screenProps
}: FormScreenProps<Input, Output>): ReactElement {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { submitForm, hasUnsavedInput } = useFormSubmit({
    form,
    onSubmit,
    onSaved,
    hasUnsavedDefaults,
  });

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <Screen {...screenProps} footer={<Button label={submitLabel} onPress={submitForm} />}>
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}
