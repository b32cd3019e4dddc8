import { type RefObject, useCallback, useRef } from "react";
import type { HostInstance, ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { spacing } from "@/styles/tokens";

type ScrollToView<TScrollView> = {
  scrollViewRef: RefObject<TScrollView | null>;
  /** For the view that wraps all of the scroll view's content. */
  contentRef: RefObject<View | null>;
  scrollToView: (view: HostInstance) => void;
};

export function useScrollToView<
  TScrollView extends Pick<ScrollView, "scrollTo">,
>(): ScrollToView<TScrollView> {
  const scrollViewRef = useRef<TScrollView>(null);
  const contentRef = useRef<View>(null);
  const animated = !useReducedMotion();

  const scrollToView = useCallback(
    (view: HostInstance) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.xl), animated });
      });
    },
    [animated],
  );

  return { scrollViewRef, contentRef, scrollToView };
}
