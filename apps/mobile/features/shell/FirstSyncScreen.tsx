import { formatInteger } from "@paytide/shared";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Wordmark } from "@/components/brand";
import { AppText, Column, EmptyState, ProgressBar, RowGroup, Screen } from "@/components/ui";
import { SignOutRow } from "@/features/settings";
import { useSyncStatus } from "@/store";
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
            fraction={progress.loadedCount / progress.totalCount}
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

const OFFLINE_TEXT = {
  title: "Needs connection",
  message: "Paytide downloads your budget to this phone once. After that, it works offline.",
};

const UNREACHABLE_TEXT = {
  title: "Still connecting…",
  message:
    "Your signal may be weak. Paytide keeps trying, and opens as soon as it has your budget.",
};

/** Shown while the phone has no copy of the active budget. */
export function FirstSyncScreen(): ReactElement {
  const { isOnline, isServerUnreachable, retrySync } = useSyncStatus();

  return (
    <Screen>
      <Column fill gap="xl" justify="center">
        <Column align="center">
          <Wordmark />
        </Column>
        {isOnline && !isServerUnreachable ? (
          <DownloadProgress />
        ) : (
          <Column gap="md">
            <EmptyState
              icon="cloud"
              {...(isOnline ? UNREACHABLE_TEXT : OFFLINE_TEXT)}
              action={{ label: "Retry", onPress: retrySync }}
            />
            <RowGroup>
              <SignOutRow />
            </RowGroup>
          </Column>
        )}
      </Column>
    </Screen>
  );
}
