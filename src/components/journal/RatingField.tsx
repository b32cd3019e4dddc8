import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { PercentSlider } from "@/components/form/PercentSlider";
import { IconActionButton } from "@/components/IconActionButton";
import type { EditorForm } from "@/hooks/use-editor-form";
import { useFieldState } from "@/hooks/use-form-field";
import type { JournalFormValues } from "@/lib/fields/journal-form";
import { MIN_TOUCH_SIZE } from "@/styles/tokens";

const MAX_RATING = 100;

/** An optional rating. The slider sets it roughly, and the buttons move it by one point. */
export function RatingField({ form }: { form: EditorForm<JournalFormValues> }): ReactNode {
  const { value, onChange } = useFieldState({ form, name: "rating" });
  const rating = Number(value);

  function setRating(newRating: number): void {
    onChange(String(newRating));
  }

  return (
    <PercentSlider label="Rating" value={rating} onChange={setRating}>
      <View style={styles.controls}>
        {value === "" ? (
          <AppText color="onSurfaceVariant">Not rated</AppText>
        ) : (
          <>
            <ActionButton
              variant="text"
              label="Clear"
              accessibleName="Clear rating"
              onPress={() => onChange("")}
            />
            <View style={styles.stepper}>
              <IconActionButton
                icon="minus"
                label="Lower rating"
                isDisabled={rating === 0}
                onPress={() => setRating(rating - 1)}
              />
              <AppText variant="headline" isCentered style={styles.rating}>
                {rating}
                <AppText color="onSurfaceVariant"> / {MAX_RATING}</AppText>
              </AppText>
              <IconActionButton
                icon="plus"
                label="Raise rating"
                isDisabled={rating === MAX_RATING}
                onPress={() => setRating(rating + 1)}
              />
            </View>
          </>
        )}
      </View>
    </PercentSlider>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    alignItems: "center",
    alignContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
  },
  stepper: { flexDirection: "row", alignItems: "center" },
  rating: { minWidth: 84 },
});
