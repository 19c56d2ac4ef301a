import type { SourceTerms } from "@paytide/shared";
import type { ReactElement } from "react";

import { ItemRow, MoneyText } from "@/components/ui";

import { describeUnit, getSourceIcon, getUnitAmount } from "./changeText";

interface SourceRowProps {
  terms: SourceTerms;
  onPress?: () => void;
}

export function SourceRow({ terms, onPress }: SourceRowProps): ReactElement {
  return (
    <ItemRow
      icon={getSourceIcon(terms)}
      title={terms.name}
      caption={describeUnit(terms)}
      trailing={<MoneyText amount={getUnitAmount(terms)} />}
      onPress={onPress}
    />
  );
}
