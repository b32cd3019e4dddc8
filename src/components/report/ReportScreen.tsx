import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { ActionButton } from "@/components/ActionButton";
import { ShelfArtwork } from "@/components/artwork/ShelfArtwork";
import { EmptyStateView } from "@/components/EmptyStateView";
import { ScreenContainer } from "@/components/navigation/ScreenContainer";
import { ScreenFooter } from "@/components/navigation/ScreenFooter";
import { StackScreen } from "@/components/navigation/StackScreen";
import { TitleBar } from "@/components/navigation/TitleBar";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useReportSelection } from "@/hooks/use-report-selection";
import { formatCount } from "@/lib/format/text";

import { ReportBottleList } from "./ReportBottleList";
import { ReportSheet } from "./ReportSheet";

export function ReportScreen({ initialIds }: { initialIds?: readonly string[] }): ReactNode {
  const selection = useReportSelection(initialIds);
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Held here so that the name survives a return to the list.
  const [ownerName, setOwnerName] = useState("");
  const selectedCount = selection.selectedBottles.length;
  const showsCount = selectedCount > 0 && !isLargeText;

  if (selection.activeBottles.length === 0) {
    return (
      <StackScreen title="Valuation report">
        <EmptyStateView
          illustration={<ShelfArtwork isEmpty />}
          title="No bottles to report"
          message="A report lists your sealed and open bottles, with the values you entered."
        >
          <ActionButton label="Add a bottle" onPress={() => router.replace("/bottles/new")} />
        </EmptyStateView>
      </StackScreen>
    );
  }

  return (
    <ScreenContainer>
      <TitleBar title="Valuation report" />
      <ReportBottleList selection={selection} />
      <ScreenFooter>
        <ActionButton
          label={showsCount ? `Continue with ${formatCount(selectedCount, "bottle")}` : "Continue"}
          isDisabled={selectedCount === 0}
          onPress={() => setIsSheetOpen(true)}
        />
      </ScreenFooter>
      {isSheetOpen && (
        <ReportSheet
          bottles={selection.selectedBottles}
          initialOwnerName={ownerName}
          onClose={(typedName) => {
            setOwnerName(typedName);
            setIsSheetOpen(false);
          }}
        />
      )}
    </ScreenContainer>
  );
}
