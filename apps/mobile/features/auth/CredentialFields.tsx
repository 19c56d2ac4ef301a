import { useState, type ComponentProps, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { TextField } from "@/components/forms";
import { IconButton } from "@/components/ui";
import { spacing } from "@/theme";

type FieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof TextField<Values>>,
  "label"
>;

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <TextField
      label="E-mail"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <View style={styles.visibilityToggle}>
          <IconButton
            icon={isVisible ? "eye-slash" : "eye"}
            label={isVisible ? "Hide password" : "Show password"}
            color="muted"
            hasCircle={false}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  visibilityToggle: { marginRight: -spacing.md },
});
