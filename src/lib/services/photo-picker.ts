import type { FilePath } from "./file-store";

/** The longer side of a stored photo. It is also large enough for text recognition. */
export const PHOTO_MAX_SIDE_PX = 2000;
/** The longer side of a thumbnail, which lists and the valuation report show. */
export const THUMBNAIL_MAX_SIDE_PX = 300;

export type PhotoSource = "camera" | "library";

export type PhotoFiles = { path: FilePath; thumbnailPath: FilePath };

/** An upright JPEG without metadata, and its thumbnail, both in temporary storage. */
export type PickedPhoto = PhotoFiles & { width: number; height: number };

export type PhotoPickResult =
  | { status: "picked"; photos: [PickedPhoto, ...PickedPhoto[]] }
  | { status: "cancelled" }
  | { status: "denied" };

export type PhotoPicker = {
  /** `maxCount` applies to the library; the camera returns one photo. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns, once, the photo that was taken while Android closed the app behind the camera. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
};
