import { type PropsWithChildren, type ReactNode, useContext, useRef } from "react";
import { View } from "react-native";

import { ScrollToViewContext } from "@/contexts/container-context";

/** Scrolls to its children when they first appear, and not again when their size changes. */
export function ScrollTarget({ children }: PropsWithChildren): ReactNode {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);

  function handleLayout(): void {
    if (viewRef.current && !hasScrolledRef.current) scrollToView?.(viewRef.current);
    hasScrolledRef.current = true;
  }

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  );
}
