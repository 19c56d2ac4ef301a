import type { BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useRef, type RefObject } from "react";
import { Keyboard, TextInput, type View } from "react-native";

import { spacing } from "@/theme";

/** Room for the hint or error under a field. */
const FIELD_MARGIN = spacing.xxl;

interface FocusedFieldScroll {
  scrollViewRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
  scrollToFocusedField: (visibleHeight: number) => void;
}

/** A tall sheet shrinks to fit above the keyboard, but does not scroll to the focused field. */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedField(visibleHeight: number): void {
    if (!Keyboard.isVisible() || contentRef.current === null) {
      return;
    }
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + FIELD_MARGIN - visibleHeight;
      scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
    });
  }

  return { scrollViewRef, contentRef, scrollToFocusedField };
}
