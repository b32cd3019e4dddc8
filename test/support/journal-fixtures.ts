import { randomUUID } from "node:crypto";

import type { Dram } from "@/lib/schemas/bottle-records";

export function createDramFixture(overrides: Partial<Dram> = {}): Dram {
  return {
    id: randomUUID(),
    pouredMl: 35,
    at: "2026-06-01T20:00:00Z",
    fillBefore: 100,
    fillAfter: 95,
    statusBefore: "open",
    sizeMl: 700,
    undone: false,
    ...overrides,
  };
}
