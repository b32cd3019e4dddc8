import { getPrimaryPhoto } from "@/lib/domain/bottles";
import type { FormatOptions } from "@/lib/format/formatters";
import { convertFromAbv } from "@/lib/format/units";
import { getPhotoFiles } from "@/lib/media/media-paths";
import type { Bottle } from "@/lib/schemas/bottle";
import type { Catalog } from "@/lib/schemas/catalog";
import type { WishItem } from "@/lib/schemas/wish-item";
import type { PhotoFiles } from "@/lib/services/photo-picker";

import type { BottleFormValues } from "./bottle-form";
import { findOrigin } from "./bottle-form-suggestions";
import { formatNumberInput, formatVolumeInput } from "./field-schemas";

export type BottleFormDefaults = FormatOptions & Pick<Catalog, "settings" | "mediaDirectory">;

export function getPhotoFormValues(
  photo: PhotoFiles | undefined,
): Pick<BottleFormValues, "photoPath" | "thumbnailPath"> {
  return { photoPath: photo?.path ?? "", thumbnailPath: photo?.thumbnailPath ?? "" };
}

export function getBottleFormValues(
  bottle: Partial<Bottle>,
  defaults: BottleFormDefaults,
): BottleFormValues {
  const primaryPhoto = getPrimaryPhoto({ photos: bottle.photos ?? [] });
  const photoFiles = primaryPhoto && getPhotoFiles(defaults.mediaDirectory, primaryPhoto);
  const strength = bottle.strengthAbv && convertFromAbv(bottle.strengthAbv, defaults.strengthUnit);
  return {
    ...getPhotoFormValues(photoFiles),
    name: bottle.name ?? "",
    distillery: bottle.distillery ?? "",
    category: bottle.category ?? "",
    age: formatNumberInput(bottle.age, defaults),
    strengthAbv: formatNumberInput(strength, defaults),
    sizeMl: formatVolumeInput(bottle.sizeMl, defaults),
    status: bottle.status ?? "sealed",
    fillPercent: String(bottle.fillPercent ?? 100),
    region: bottle.region ?? "",
    caskNumber: bottle.caskNumber ?? "",
    caskType: bottle.caskType ?? "",
    purchasePrice: formatNumberInput(bottle.purchase?.price, defaults),
    purchaseCurrency: bottle.purchase?.currency ?? defaults.settings.defaultCurrency,
    purchaseDate: bottle.purchase?.date ?? "",
    quantity: "1",
    seller: bottle.purchase?.seller ?? "",
    location: bottle.location ?? "",
    country: bottle.country ?? "",
    bottler: bottle.bottler ?? "",
    vintageYear: formatNumberInput(bottle.vintageYear, defaults),
    bottlingYear: formatNumberInput(bottle.bottlingYear, defaults),
    batch: bottle.batch ?? "",
    bottleNumber: bottle.bottleNumber ?? "",
    openedAt: bottle.openedAt ?? "",
    finishedAt: bottle.finishedAt ?? "",
    notes: bottle.notes ?? "",
  };
}

export function getBlankFormValues(defaults: BottleFormDefaults): BottleFormValues {
  return getBottleFormValues({ sizeMl: defaults.settings.defaultBottleSizeMl }, defaults);
}

/** Returns a sealed, full copy of `bottle`, without what belongs to that one physical bottle. */
export function getDuplicateFormValues(
  bottle: Bottle,
  defaults: BottleFormDefaults,
): BottleFormValues {
  const { status, fillPercent, openedAt, finishedAt, bottleNumber, purchase, ...details } = bottle;
  return getBottleFormValues(details, defaults);
}

export function getFormValuesFromWishItem(
  { name, distillery = "", note, lastSeenPrice, currency }: WishItem,
  bottles: readonly Bottle[],
  defaults: BottleFormDefaults,
): BottleFormValues {
  return {
    ...getBlankFormValues(defaults),
    ...findOrigin(distillery, bottles),
    name,
    distillery,
    notes: note ?? "",
    purchasePrice: formatNumberInput(lastSeenPrice, defaults),
    purchaseCurrency: currency,
  };
}
