import type { DrawnBottle } from "@/components/artwork/bottle-appearance";

export const ILLUSTRATION_BOTTLES = {
  sealedMalt: { name: "", category: "single malt", status: "sealed", fillPercent: 100, age: 14 },
  openMalt: { name: "", category: "single malt", status: "open", fillPercent: 68, age: 12 },
  sealedBourbon: { name: "", category: "bourbon", status: "sealed", fillPercent: 100, age: 21 },
  openBlend: { name: "", category: "blend", status: "open", fillPercent: 62, age: 10 },
} satisfies Record<string, DrawnBottle>;
