import { formatInteger } from "@paytide/shared";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Wordmark } from "@/components/brand";
import { AppText, Column, EmptyState, ProgressBar, Screen, TextButton } from "@/components/ui";
import { useSessionActions, useSyncStatus } from "@/store";
import { colors } from "@/theme";

function DownloadProgress(): ReactElement {
  const { firstSyncProgress: progress } = useSyncStatus();
  return (
    <Column gap="md">
      <AppText color="secondary" align="center">
        Getting your budget…
      </AppText>
      {progress ? (
        <>
          <ProgressBar
            label="Download progress"
            fraction={progress.loadedCount / Math.max(progress.totalCount, 1)}
          />
          <AppText variant="caption" color="muted" align="center">
            {formatInteger(progress.loadedCount)} of {formatInteger(progress.totalCount)} items
          </AppText>
        </>
      ) : (
        <ActivityIndicator color={colors.accent} />
      )}
    </Column>
  );
}

/** Shown once per phone, while it has no copy of the user's budget. */
export function FirstSyncScreen(): ReactElement {
  const { isOnline, isServerUnreachable, retrySync } = useSyncStatus();
  const { signOut } = useSessionActions();

  return (
    <Screen>
      <Column fill gap="xl" justify="center">
        <Column align="center">
          <Wordmark />
        </Column>
        {isOnline && !isServerUnreachable ? (
          <DownloadProgress />
        ) : (
          <Column gap="sm">
            <EmptyState
              icon="cloud"
              title="Needs connection"
              message="Paytide downloads your budget to this phone once. After that, it works offline."
              action={{ label: "Retry", onPress: retrySync }}
            />
            <TextButton label="Sign out" onPress={signOut} />
          </Column>
        )}
      </Column>
    </Screen>
  );
}
