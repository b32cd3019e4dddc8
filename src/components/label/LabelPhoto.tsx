import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { StoredImage } from "@/components/StoredImage";
import { calculatePhotoFrame } from "@/lib/label/photo-crop";
import type { Frame } from "@/lib/services/label-reader";
import type { PickedPhoto } from "@/lib/services/photo-picker";
import { darkColors } from "@/styles/colors";
import { radii } from "@/styles/tokens";

const ROW_ASPECT_RATIO = 1.5;
const BACKDROP_BLUR_RADIUS = 24;
const HEX_ALPHA_15_PERCENT = "26";

type LabelPhotoProps = {
  photo: PickedPhoto;
  /** The lines to outline and zoom in on. */
  frames: readonly Frame[];
  /** How many photos share the row. */
  photoCount?: number;
};

function getFrameStyle({ x, y, width, height }: Frame): ViewStyle {
  return {
    position: "absolute",
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

export function LabelPhoto({ photo, frames, photoCount = 1 }: LabelPhotoProps): ReactNode {
  const aspectRatio = ROW_ASPECT_RATIO / photoCount;
  const photoFrame = calculatePhotoFrame(photo.width / photo.height, aspectRatio, frames);
  return (
    <View style={[styles.viewport, { aspectRatio }]}>
      <StoredImage
        path={photo.thumbnailPath}
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={styles.backdrop}
      />
      <View style={getFrameStyle(photoFrame)}>
        <StoredImage path={photo.path} label="Photo of the label" style={StyleSheet.absoluteFill} />
        {frames.map((frame, index) => (
          <View key={index} testID="line-outline" style={getFrameStyle(frame)}>
            <View style={styles.outline} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden", borderRadius: radii.card, backgroundColor: darkColors.surface },
  backdrop: { position: "absolute", inset: 0, opacity: 0.5 },
  outline: {
    position: "absolute",
    top: -4,
    bottom: -4,
    left: -7,
    right: -7,
    borderWidth: 2,
    borderRadius: radii.badge,
    borderColor: darkColors.fillIndicator,
    backgroundColor: darkColors.fillIndicator + HEX_ALPHA_15_PERCENT,
  },
});
