import { useCallback, useEffect, useLayoutEffect, useRef } from "react";

import { useServices } from "@/services/ServicesProvider";

/**
 * Returns a stable function that calls the latest `onClose`, and binds it to Android's back button.
 * It does nothing after unmount: a sheet reports its dismissal at the end of its exit animation,
 * when `onClose` could close a sheet that was opened since.
 */
export function useCloseRequest(onClose: () => void): () => void {
  const { backHandler } = useServices();
  const onCloseRef = useRef<(() => void) | null>(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  // A layout effect, so that a frozen tab releases the back button.
  useLayoutEffect(() => {
    const subscription = backHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [backHandler, requestClose]);

  return requestClose;
}
