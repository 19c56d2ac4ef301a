import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Button } from "@/components/ui";
import type { ProviderCredential } from "@/services/auth/AuthService";
import { useServices } from "@/services/ServicesProvider";

import { recordSignIn } from "./recordSignIn";
import { RequestFailureNotice } from "./RequestFailureNotice";

interface ProviderButtonProps {
  submitCredential: (credential: ProviderCredential) => Promise<void>;
}

/** Renders nothing when the build has no identity provider. */
export function ProviderButton({ submitCredential }: ProviderButtonProps): ReactElement | null {
  const { identityProvider } = useServices();
  const request = useMutation({
    async mutationFn() {
      const credential = await identityProvider?.requestCredential();
      if (credential) {
        await submitCredential(credential);
      }
    },
  });

  if (!identityProvider) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={identityProvider.name === "Google" ? "google" : "id-badge"}
        label={`Continue with ${identityProvider.name}`}
        isLoading={request.isPending}
        onPress={() => request.mutate()}
      />
      <RequestFailureNotice error={request.error} onRetry={() => request.mutate()} />
    </>
  );
}

export function ProviderSignInButton(): ReactElement {
  const { auth, backend } = useServices();

  async function signIn(credential: ProviderCredential): Promise<void> {
    await auth.signInWithProvider(credential);
    recordSignIn(backend);
  }

  return <ProviderButton submitCredential={signIn} />;
}
