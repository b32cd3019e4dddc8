/** A rectangle in fractions of the image's width and height, from its top left corner. */
export type Frame = { x: number; y: number; width: number; height: number };

export type RecognizedLine = { text: string; frame?: Frame };

/** Recognizes text on the device. No image leaves it. */
export type LabelReader = {
  /** `imageUri` must name an upright image. Resolves to no lines if it shows no text. */
  read(imageUri: string): Promise<RecognizedLine[]>;
};
