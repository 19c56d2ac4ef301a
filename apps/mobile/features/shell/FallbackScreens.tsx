import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { Column, EmptyState, Screen } from "@/components/ui";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <Column fill justify="center">
        <EmptyState
          icon="exclamation-triangle"
          title="Something went wrong"
          message="Everything you saved is still on this phone."
          action={{ label: "Try again", onPress: retry }}
        />
      </Column>
    </Screen>
  );
}

export function UnknownLinkScreen(): ReactElement {
  return (
    <Screen>
      <Column fill justify="center">
        <EmptyState
          icon="chain-broken"
          title="That link doesn't work"
          message="It may be incomplete, or the item may have been deleted."
          action={{ label: "Go to Home", onPress: () => router.replace("/") }}
        />
      </Column>
    </Screen>
  );
}
