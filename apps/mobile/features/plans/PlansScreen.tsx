import { PAID_TIERS, type PaidTier, type Tier } from "@paytide/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { ItemRow, RowGroup, Screen } from "@/components/ui";
import { useBudgetAccess, useOwnSubscription } from "@/store";

import { CurrentPlanCard } from "./CurrentPlanCard";
import { OwnerPlanNotice } from "./OwnerPlanNotice";
import { SubscribeButton } from "./SubscribeButton";
import { SubscriptionTerms } from "./SubscriptionTerms";
import { TierComparison } from "./TierComparison";
import { TierOptions } from "./TierOptions";
import { useCheckout } from "./useCheckout";

/** Returns the tier above the current one or, after a lapse, the one that lapsed. */
function getSuggestedTier(tier: Tier, purchasedTier: Tier): PaidTier {
  return tier === "plus" || purchasedTier === "pro" ? "pro" : "plus";
}

function OwnerPlansScreen(): ReactElement {
  const checkout = useCheckout();
  const { tier, purchasedTier } = useOwnSubscription();
  const [selectedTier, setSelectedTier] = useState(getSuggestedTier(tier, purchasedTier));

  return (
    <Screen title="Plans" footer={<SubscribeButton checkout={checkout} tier={selectedTier} />}>
      <CurrentPlanCard onManage={() => checkout.sendRequest("manage")} />
      <TierOptions
        checkout={checkout}
        tiers={PAID_TIERS}
        selectedTier={selectedTier}
        onSelect={setSelectedTier}
      />
      <TierComparison highlightedTier={selectedTier} />
      <SubscriptionTerms checkout={checkout} />
    </Screen>
  );
}

export function PlansScreen(): ReactElement {
  const { isOwner, tier } = useBudgetAccess();
  if (isOwner) {
    return <OwnerPlansScreen />;
  }
  return (
    <Screen title="Plans">
      <OwnerPlanNotice />
      <TierComparison highlightedTier={tier} />
      <RowGroup>
        <ItemRow
          icon="exchange"
          title="Looking for your own plan?"
          caption="Switch to your own budget first"
          hasChevron
          onPress={() => router.navigate("/sharing")}
        />
      </RowGroup>
    </Screen>
  );
}
