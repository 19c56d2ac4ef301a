import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useDiscardConfirmation } from "@/components/forms";
import { useServices } from "@/services/ServicesProvider";

import type { SetupFlow } from "./useSetupFlow";

/** Returns a step's Back and Skip, which ask before they discard input. Android's back button does too. */
export function useStepExit(
  flow: SetupFlow,
  hasUnsavedInput: boolean,
): { goBack: (() => void) | undefined; skipStep: () => void } {
  const { backHandler } = useServices();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  const addDiscardGuard = (leaveStep: () => void) => async (): Promise<void> => {
    if (!hasUnsavedInput || (await confirmDiscard())) {
      leaveStep();
    }
  };
  const goBack = flow.goBack && addDiscardGuard(flow.goBack);

  const handleBackPress = useEffectEvent(() => {
    const isHandled = goBack !== undefined && navigation.isFocused();
    if (isHandled) {
      void goBack();
    }
    return isHandled;
  });
  useEffect(() => {
    const subscription = backHandler.addEventListener("hardwareBackPress", handleBackPress);
    return () => subscription.remove();
  }, [backHandler]);

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasUnsavedInput });
  }, [navigation, hasUnsavedInput]);

  return { goBack, skipStep: addDiscardGuard(flow.skipStep) };
}
