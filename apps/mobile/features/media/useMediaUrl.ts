import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/services/ServicesProvider";

const RETRY_INTERVAL_MS = 30_000;

/** Loads the file at `path`. Its data is null until the phone that made the file has uploaded it. */
export function useMediaUrl(path: string | null): UseQueryResult<string | null> {
  const { mediaStore } = useServices();
  return useQuery({
    queryKey: ["mediaUrl", path],
    queryFn: path === null ? skipToken : () => mediaStore.getUrl(path),
    refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL_MS),
  });
}
