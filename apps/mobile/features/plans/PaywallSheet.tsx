import { getRequiredTier, hasPaidFeature, PAID_TIERS, type PaidFeature } from "@paytide/shared";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import { AppText, Button, Column, Icon, Row, Sheet } from "@/components/ui";
import { useBudgetAccess } from "@/store";

import { OwnerPlanNotice } from "./OwnerPlanNotice";
import { PAYWALL_CONTENT } from "./planContent";
import { SubscribeButton } from "./SubscribeButton";
import { SubscriptionTerms } from "./SubscriptionTerms";
import { TierOptions } from "./TierOptions";
import { useCheckout } from "./useCheckout";

interface PaywallSheetProps {
  feature: PaidFeature;
  /** Also called as soon as the budget has `feature`. */
  onClose: () => void;
}

function OfferSheet({ feature, onClose }: PaywallSheetProps): ReactElement {
  const checkout = useCheckout();
  const [selectedTier, setSelectedTier] = useState(getRequiredTier(feature));
  const { title, reason, benefits } = PAYWALL_CONTENT[feature];

  return (
    <Sheet
      title={title}
      subtitle={reason}
      onClose={onClose}
      footer={<SubscribeButton checkout={checkout} tier={selectedTier} />}
    >
      <Column gap="sm">
        {benefits.map((benefit) => (
          <Row key={benefit} gap="md">
            <Icon name="check" size={14} color="green" />
            <AppText variant="label" color="secondary">
              {benefit}
            </AppText>
          </Row>
        ))}
      </Column>
      <TierOptions
        checkout={checkout}
        tiers={PAID_TIERS.filter((tier) => hasPaidFeature(tier, feature))}
        selectedTier={selectedTier}
        onSelect={setSelectedTier}
      />
      <SubscriptionTerms checkout={checkout} />
    </Sheet>
  );
}

export function PaywallSheet({ feature, onClose }: PaywallSheetProps): ReactElement {
  const { isOwner, tier } = useBudgetAccess();
  const hasFeature = hasPaidFeature(tier, feature);

  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (hasFeature) {
      closeSheet();
    }
  }, [hasFeature]);

  if (isOwner) {
    return <OfferSheet feature={feature} onClose={onClose} />;
  }
  const { title, reason } = PAYWALL_CONTENT[feature];
  return (
    <Sheet
      title={title}
      subtitle={reason}
      onClose={onClose}
      footer={<Button label="Got it" variant="secondary" onPress={onClose} />}
    >
      <OwnerPlanNotice />
    </Sheet>
  );
}
