import type { ReactElement } from "react";

import { EmptyState, navigateBack, Screen } from "@/components/ui";

/** For a link, such as a reminder's, to a bill or income source that has been deleted. */
export function MissingSourceScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon="trash-o"
        title="This has been deleted"
        message="It's no longer part of your budget."
        action={{ label: "Go back", onPress: navigateBack }}
      />
    </Screen>
  );
}
