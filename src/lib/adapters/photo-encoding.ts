import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";

import type { FilePath } from "@/lib/services/file-store";
import {
  PHOTO_MAX_SIDE_PX,
  type PickedPhoto,
  THUMBNAIL_MAX_SIDE_PX,
} from "@/lib/services/photo-picker";

const JPEG_QUALITY = 0.8;

/** Encodes from pixels, which turns the image upright and drops all metadata, GPS included. */
async function encodeJpeg(sourceUri: string, maxSidePx: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker's width and height can precede rotation, so the decoded image is measured.
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > maxSidePx) {
      image.release();
      context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
      image = await context.renderAsync();
    }
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

/** Encodes a photo and its thumbnail, and passes each to `storeOutput`. */
export async function encodePhoto(
  sourceUri: string,
  storeOutput: (uri: string, fileName: string) => Promise<FilePath>,
): Promise<PickedPhoto> {
  const { uri, width, height } = await encodeJpeg(sourceUri, PHOTO_MAX_SIDE_PX);
  const thumbnail = await encodeJpeg(uri, THUMBNAIL_MAX_SIDE_PX);
  return {
    path: await storeOutput(uri, "photo.jpg"),
    thumbnailPath: await storeOutput(thumbnail.uri, "thumbnail.jpg"),
    width,
    height,
  };
}
