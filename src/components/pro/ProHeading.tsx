import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SealArtwork } from "@/components/artwork/SealArtwork";
import { useAnnouncement } from "@/hooks/use-announcement";
import { FREE_ACTIVE_BOTTLE_LIMIT } from "@/lib/constants/limits";
import type { ProFeature } from "@/lib/domain/errors";
import { spacing } from "@/styles/tokens";

type Heading = { title: string; message: string };

const HEADINGS: Record<ProFeature | "general" | "unlocked", Heading> = {
  general: {
    title: "Dunnage Pro",
    message: "Everything for a growing collection, and still only on your phone.",
  },
  bottleLimit: {
    title: "Room for every bottle",
    message: `The free limit is ${FREE_ACTIVE_BOTTLE_LIMIT} active bottles. Anything you just entered is kept.`,
  },
  photos: {
    title: "Show every side",
    message: "One photo per bottle is free. Pro adds the back label, the seal and the box.",
  },
  documents: {
    title: "Keep the paperwork",
    message: "Pro keeps receipts and certificates with the bottle they belong to.",
  },
  insights: {
    title: "Watch it grow",
    message: "Pro turns the values you enter into a trend and breakdowns.",
  },
  report: {
    title: "Ready for your insurer",
    message: "Pro makes a PDF of your bottles, with their photos and your values.",
  },
  unlocked: {
    title: "Pro is unlocked",
    message: "Thank you. On a new phone, Restore purchase brings it back.",
  },
};

type ProHeadingProps = { feature?: ProFeature; isUnlocked: boolean };

export function ProHeading({ feature, isUnlocked }: ProHeadingProps): ReactNode {
  const { title, message } = HEADINGS[isUnlocked ? "unlocked" : (feature ?? "general")];
  useAnnouncement(isUnlocked && !feature ? title : undefined);
  return (
    <View style={styles.heading}>
      <SealArtwork size={72} />
      <AppText variant="headline" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: spacing.xs, marginTop: -spacing.md },
  message: { width: "100%", maxWidth: 310 },
});
