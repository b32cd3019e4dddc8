import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getPrimaryPhoto } from "@/lib/domain/bottles";
import type { Bottle } from "@/lib/schemas/bottle";
import { spacing } from "@/styles/tokens";

import { PhotoTile } from "./PhotoTile";

export function PhotoGrid({ bottle }: { bottle: Bottle }): ReactNode {
  return (
    <View style={styles.grid}>
      {bottle.photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <PhotoTile
            photo={photo}
            isPrimary={photo === getPrimaryPhoto(bottle)}
            label={`Open photo ${index + 1}`}
            onPress={() => router.navigate(`/bottles/${bottle.id}/photos/${photo.id}`)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "24.99%", padding: spacing.xs },
});
