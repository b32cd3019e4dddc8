import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { EmptyStateView } from "@/components/EmptyStateView";
import { IconCircle } from "@/components/IconCircle";
import { StoredImage } from "@/components/StoredImage";
import { useCatalog } from "@/hooks/use-catalog";
import { getMediaPath } from "@/lib/media/media-paths";
import { spacing } from "@/styles/tokens";

/** The current image and its two neighbors. */
const RENDERED_IMAGE_COUNT = 3;
const MAX_ZOOM_SCALE = 5;

const MISSING_IMAGE_VIEW = (
  <EmptyStateView
    illustration={<IconCircle icon="image-off-outline" tone="neutral" size={64} />}
    title="Can't show this photo"
    message="Its file is missing or damaged. Delete it and add it again."
  />
);

type ZoomableImagesProps = {
  images: { fileUri: string }[];
  /** The accessible name of the current image. */
  label: string;
  index?: number;
  onIndexChange?: (index: number) => void;
};

/** Fills its parent with one image at a time. Swipe to page; pinch or double-tap to zoom. */
export function ZoomableImages({
  images,
  label,
  index = 0,
  onIndexChange,
}: ZoomableImagesProps): ReactNode {
  const mediaDirectory = useCatalog((catalog) => catalog.mediaDirectory);
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndexRef = useRef(index);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  // After a swipe the gallery is already at `index`, and setIndex would interrupt the next swipe.
  useEffect(() => {
    if (index !== galleryIndexRef.current) galleryRef.current?.setIndex(index);
  }, [index]);

  function handleIndexChange(galleryIndex: number): void {
    galleryIndexRef.current = galleryIndex;
    onIndexChange?.(galleryIndex);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.container}
    >
      <Gallery
        ref={galleryRef}
        data={images}
        keyExtractor={({ fileUri }) => fileUri}
        initialIndex={index}
        onIndexChange={handleIndexChange}
        windowSize={RENDERED_IMAGE_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        gap={spacing.lg}
        renderItem={({ fileUri }) => (
          <View style={{ width, height }}>
            <StoredImage
              path={getMediaPath(mediaDirectory, fileUri)}
              contentFit="contain"
              allowDownscaling={false}
              fallback={MISSING_IMAGE_VIEW}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
