import { emailSchema } from "@paytide/shared";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { z } from "zod";

import { Wordmark } from "@/components/brand";
import { TextField, useZodForm } from "@/components/forms";
import { Button, Column, Notice, Screen } from "@/components/ui";
import { useSessionActions } from "@/store";

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password."),
});

export function SignInScreen(): ReactElement {
  const { signIn } = useSessionActions();
  const form = useZodForm(credentialsSchema, { email: "", password: "" });
  const request = useMutation({
    mutationFn: ({ email, password }: z.output<typeof credentialsSchema>) =>
      signIn(email, password),
  });

  return (
    <Screen>
      <Column fill gap="lg" justify="center">
        <Wordmark />
        <TextField
          control={form.control}
          name="email"
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
        />
        <TextField control={form.control} name="password" label="Password" secureTextEntry />
        {request.isError && (
          <Notice tone="red" message="We couldn't sign you in. Check your details." />
        )}
        <Button
          label="Sign in"
          isLoading={request.isPending}
          onPress={form.handleSubmit((values) => request.mutate(values))}
        />
      </Column>
    </Screen>
  );
}
