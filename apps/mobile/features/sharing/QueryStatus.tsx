import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { OfflineNotice } from "@/components/ui";
import { RequestFailureNotice } from "@/features/auth";
import { useIsOnline } from "@/store";
import { colors } from "@/theme";

interface QueryStatusProps {
  query: UseQueryResult;
  offlineMessage: string;
}

/** Says why `query` has no current result. Renders nothing when it has one. */
export function QueryStatus({ query, offlineMessage }: QueryStatusProps): ReactElement {
  if (!useIsOnline()) {
    return <OfflineNotice message={offlineMessage} />;
  }
  if (query.isPending) {
    return <ActivityIndicator aria-label="Loading" color={colors.accent} />;
  }
  return <RequestFailureNotice error={query.error} onRetry={query.refetch} />;
}
