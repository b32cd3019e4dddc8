import { Image, type ImageContentFit, type ImageProps } from "expo-image";
import { type ReactNode, useMemo, useState } from "react";

import { useServices } from "@/contexts/services-context";
import type { FilePath } from "@/lib/services/file-store";

type StoredImageProps = {
  path: FilePath;
  /** The accessible name. Without it the image is decorative. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Pass false for an image that can be zoomed. */
  allowDownscaling?: boolean;
  blurRadius?: number;
  /** Shown instead when the file is missing or cannot be decoded. */
  fallback?: ReactNode;
  style: ImageProps["style"];
};

export function StoredImage({
  path,
  label = "",
  contentFit = "cover",
  allowDownscaling = true,
  blurRadius,
  fallback,
  style,
}: StoredImageProps): ReactNode {
  const { fileStore } = useServices();
  const source = useMemo(() => ({ uri: fileStore.resolveUri(path) }), [fileStore, path]);
  const [failedPath, setFailedPath] = useState<FilePath>();

  if (failedPath === path) return fallback;
  return (
    <Image
      source={source}
      recyclingKey={path}
      accessibilityLabel={label}
      accessible={label !== ""}
      contentFit={contentFit}
      allowDownscaling={allowDownscaling}
      blurRadius={blurRadius}
      // A disk cache would keep a copy of a photo after its deletion.
      cachePolicy="memory"
      onError={() => setFailedPath(path)}
      style={style}
    />
  );
}
