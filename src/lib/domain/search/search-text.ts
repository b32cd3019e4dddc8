import type { Bottle } from "@/lib/schemas/bottle";
import type { WishItem } from "@/lib/schemas/wish-item";

export function getBottleSearchText(bottle: Bottle): string {
  return [
    bottle.name,
    bottle.distillery,
    bottle.bottler,
    bottle.category,
    bottle.age,
    bottle.vintageYear,
    bottle.bottlingYear,
    bottle.region,
    bottle.country,
    bottle.caskType,
    bottle.caskNumber,
    bottle.batch,
    bottle.location,
  ].join(" ");
}

export function getWishItemSearchText({ name, distillery, note }: WishItem): string {
  return [name, distillery, note].join(" ");
}
