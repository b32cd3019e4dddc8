import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from "react-native-reanimated-carousel";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "@/components/ActionButton";
import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useAnnouncement } from "@/hooks/use-announcement";
import { spacing } from "@/styles/tokens";

import { GUIDE_STEPS } from "./guide-steps";
import { GuidePage } from "./GuidePage";
import { StepIndicator } from "./StepIndicator";

const SWIPE_THRESHOLD = 10;

/** Leaves vertical drags to the page, which scrolls at large text sizes. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/** The Getting started steps. Skip and Done both call `onFinish`. */
export function GuideScreen({ onFinish }: { onFinish: () => void }): ReactNode {
  const insets = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - insets.left - insets.right;
  const carouselRef = useRef<CarouselRef>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const isLastStep = stepIndex === GUIDE_STEPS.length - 1;
  useAnnouncement(GUIDE_STEPS[stepIndex]?.title);
  useAndroidBack(() => showStep(stepIndex - 1), stepIndex > 0);

  function showStep(index: number): void {
    carouselRef.current?.scrollTo({ index });
    setStepIndex(index);
  }

  return (
    <ScreenContainer>
      <ActionButton variant="text" label="Skip" onPress={onFinish} style={styles.skipButton} />
      <Carousel
        ref={carouselRef}
        data={GUIDE_STEPS}
        loop={false}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setStepIndex}
        renderItem={({ item, index }) => <GuidePage step={item} stepIndex={index} />}
        style={[styles.carousel, { width: pageWidth }]}
      />
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        <StepIndicator stepIndex={stepIndex} />
        <ActionButton
          label={isLastStep ? "Done" : "Next"}
          onPress={isLastStep ? onFinish : () => showStep(stepIndex + 1)}
          style={styles.nextButton}
        />
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  skipButton: { alignSelf: "flex-end", marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  carousel: { flex: 1 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
  nextButton: { minWidth: 130 },
});
