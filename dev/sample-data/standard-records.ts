import type { BottleDetails } from "@/lib/schemas/bottle";
import type { JournalEntry } from "@/lib/schemas/bottle-records";
import type { WishItem } from "@/lib/schemas/wish-item";

/** `amounts` is the value history, oldest first. All prices, values and notes are invented. */
export type BottleTemplate = BottleDetails & {
  id: string;
  currency: string;
  price: number;
  amounts: number[];
};

const SCOTCH = { category: "single malt", country: "Scotland", currency: "GBP" } as const;
const AMERICAN = { region: "Kentucky", country: "United States", currency: "USD" } as const;
const SEALED = { status: "sealed", fillPercent: 100, location: "Cellar" } as const;
const OPEN = { status: "open", location: "Study shelf" } as const;

// prettier-ignore
export const BOTTLE_TEMPLATES: readonly BottleTemplate[] = [
  { ...SCOTCH, ...OPEN, id: "springbank", name: "Springbank 15", distillery: "Springbank", region: "Campbeltown", age: 15, strengthAbv: 46, caskType: "Oloroso", caskNumber: "412", fillPercent: 75, price: 95, amounts: [110, 135, 165] },
  { ...SCOTCH, ...OPEN, id: "ardbeg", name: "Ardbeg Uigeadail", distillery: "Ardbeg", region: "Islay", strengthAbv: 54.2, fillPercent: 62, price: 58, amounts: [62, 72] },
  { ...AMERICAN, ...SEALED, id: "eagle-rare", name: "Eagle Rare 10", distillery: "Buffalo Trace", category: "bourbon", age: 10, strengthAbv: 45, price: 42, amounts: [48, 58] },
  { ...OPEN, id: "hibiki", name: "Hibiki Harmony", distillery: "Suntory", category: "blend", country: "Japan", strengthAbv: 43, fillPercent: 18, currency: "EUR", price: 79, amounts: [85, 95] },
  { ...SEALED, id: "redbreast", name: "Redbreast 21", distillery: "Midleton", category: "other", region: "County Cork", country: "Ireland", age: 21, strengthAbv: 46, currency: "EUR", price: 215, amounts: [220, 245, 260] },
  { ...SCOTCH, ...SEALED, id: "talisker", name: "Talisker 18", distillery: "Talisker", region: "Islands", age: 18, strengthAbv: 45.8, price: 130, amounts: [140, 170] },
  { ...SCOTCH, ...OPEN, id: "lagavulin", name: "Lagavulin 16", distillery: "Lagavulin", region: "Islay", age: 16, strengthAbv: 43, fillPercent: 40, price: 68, amounts: [70, 82] },
  { ...SCOTCH, ...SEALED, id: "glendronach", name: "GlenDronach 21", distillery: "GlenDronach", region: "Highlands", age: 21, strengthAbv: 48, caskType: "Oloroso and PX", price: 160, amounts: [175, 210, 235] },
  { ...SCOTCH, ...SEALED, id: "macallan", name: "Macallan 18", distillery: "Macallan", region: "Speyside", age: 18, strengthAbv: 43, caskType: "Sherry oak", price: 340, amounts: [360, 395] },
  { ...SCOTCH, ...OPEN, id: "hedonism", name: "Compass Box Hedonism", bottler: "Compass Box", category: "grain", strengthAbv: 43, fillPercent: 85, price: 180, amounts: [165] },
  { ...SEALED, id: "taketsuru", name: "Nikka Taketsuru", distillery: "Nikka", category: "blended malt", country: "Japan", strengthAbv: 43, currency: "EUR", price: 90, amounts: [115] },
  { ...AMERICAN, ...OPEN, id: "michters", name: "Michter's 10 Rye", distillery: "Michter's", category: "rye", age: 10, strengthAbv: 46.4, fillPercent: 55, price: 150, amounts: [155] },
];

/** Keyed by bottle id, newest first. */
// prettier-ignore
export const TASTING_NOTES: Record<string, Omit<JournalEntry, "id" | "date">[]> = {
  springbank: [
    { rating: 91, nose: "Fig, damp earth, engine oil", palate: "Dark toffee, walnut, brine", finish: "Long, leather, smoke" },
    { rating: 87, text: "Tight on opening. Give it a month of air." },
  ],
  ardbeg: [{ rating: 92, nose: "Peat, raisin, tar", palate: "Treacle, smoke, espresso" }],
  hibiki: [{ rating: 84, nose: "Honey, orange peel", palate: "Vanilla, pear" }],
  lagavulin: [{ rating: 89, text: "By the fire after a wet walk. Still the benchmark." }],
};

// prettier-ignore
export const WISH_ITEMS: readonly WishItem[] = [
  { id: "springbank-21", name: "Springbank 21", distillery: "Springbank", targetPrice: 320, lastSeenPrice: 295, currency: "GBP" },
  { id: "glendronach-18", name: "GlenDronach 18", distillery: "GlenDronach", targetPrice: 140, lastSeenPrice: 178, currency: "EUR" },
  { id: "stagg", name: "George T. Stagg", distillery: "Buffalo Trace", targetPrice: 400, lastSeenPrice: 720, currency: "USD" },
];
