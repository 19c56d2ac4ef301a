import type { ReactElement } from "react";

import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";
import { navigateBack } from "./ScreenHeader";

/** For a route whose record is gone: another phone deleted it, or an old reminder links to it. */
export function DeletedRecordScreen({ title }: { title: string }): ReactElement {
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
