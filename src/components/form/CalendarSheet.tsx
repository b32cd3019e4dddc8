import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Calendar, enGB, registerTranslation } from "react-native-paper-dates";

import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/overlay/BottomSheet";
import { useServices } from "@/contexts/services-context";
import { useSheetController } from "@/hooks/use-sheet-controller";
import { parseCalendarDate, toCalendarDate } from "@/lib/format/dates";
import { spacing } from "@/styles/tokens";

const CALENDAR_LOCALE = "en-GB";
const FIRST_YEAR = 1940;
/** A shorter screen needs its whole height for a month of six weeks. */
const MIN_SCREEN_HEIGHT_FOR_TITLE = 660;

registerTranslation(CALENDAR_LOCALE, enGB);

type CalendarSheetProps = {
  title: string;
  /** A calendar date, or "" for none. */
  value: string;
  isClearable?: boolean;
  onChange: (calendarDate: string) => void;
  onClose: () => void;
};

/** Picks a day up to today. It replaces DatePickerModal, which would draw above the lock screen. */
export function CalendarSheet({
  title,
  value,
  isClearable = false,
  onChange,
  onClose,
}: CalendarSheetProps): ReactNode {
  const controller = useSheetController(onClose);
  const { getCurrentTime, deviceInfo } = useServices();
  const { height } = useWindowDimensions();
  const now = getCurrentTime();

  function selectDate(date: Date | undefined): void {
    onChange(date ? toCalendarDate(date) : "");
    void controller.closeSheet();
  }

  return (
    <BottomSheet
      controller={controller}
      title={title}
      isTitleHidden={height < MIN_SCREEN_HEIGHT_FOR_TITLE}
      hasOwnScrollView
      isFullHeight={false}
      footer={
        <View style={styles.actions}>
          <ActionButton
            variant="tonal"
            label="Today"
            onPress={() => selectDate(now)}
            style={styles.action}
          />
          {isClearable && value !== "" && (
            <ActionButton
              variant="text"
              label="Clear"
              onPress={() => selectDate(undefined)}
              style={styles.action}
            />
          )}
        </View>
      }
    >
      <View testID="calendar" style={styles.calendar}>
        <Calendar
          locale={CALENDAR_LOCALE}
          mode="single"
          date={value ? parseCalendarDate(value) : undefined}
          validRange={{ endDate: now }}
          startYear={FIRST_YEAR}
          endYear={now.getFullYear()}
          startWeekOnMonday={deviceInfo.regionCode !== "US"}
          onChange={({ date }) => selectDate(date)}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 410, flexShrink: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
