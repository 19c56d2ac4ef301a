import type { SetAsideState } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ItemRow, MoneyText } from "@/components/ui";
import { useToday } from "@/store";

import { describeDueDate } from "./setAsideDisplay";

/** A set-aside and its target as a row that opens its form. */
export function SetAsideRow({ state }: { state: SetAsideState }): ReactElement {
  const { id, name, target, isClosed } = state.setAside;
  const today = useToday();
  return (
    <ItemRow
      icon="tint"
      iconColor={isClosed ? "muted" : "accent"}
      title={name}
      caption={describeDueDate(state, today)}
      trailing={<MoneyText amount={target} color={isClosed ? "muted" : "text"} />}
      onPress={() => router.navigate(`/set-aside/${id}`)}
    />
  );
}
