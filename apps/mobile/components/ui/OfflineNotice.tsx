import type { ReactElement } from "react";

import { Notice } from "./Notice";

/** Stands in for content or an action that needs the server. */
export function OfflineNotice({ message }: { message: string }): ReactElement {
  return <Notice tone="amber" icon="cloud" title="Needs connection" message={message} />;
}
