import * as z from "zod";

import type { YieldIfDue } from "@/lib/domain/time-slicing";
import { type Bottle, bottleSchema } from "@/lib/schemas/bottle";
import type { Catalog } from "@/lib/schemas/catalog";
import { type Preferences, preferencesSchema } from "@/lib/schemas/settings";
import { wishItemSchema } from "@/lib/schemas/wish-item";

import { assertIntact, parseBackupJson } from "./backup-errors";
import type { ChunkSource } from "./chunks";

const CHUNK_LENGTH = 64 * 1024;

/** Twice the largest value that the catalog can store. */
const MAX_LINE_LENGTH = 4_000_000;

/** The document without its bottle lines. */
const envelopeSchema = z.object({
  preferences: preferencesSchema,
  wishlist: z.array(wishItemSchema),
  bottles: z.tuple([]),
});

export type BackupDatabase = Pick<Catalog, "bottles" | "wishlist"> & { preferences: Preferences };

/**
 * Serializes one JSON document with a line per bottle between its first and last line, so that it
 * can be written and parsed in slices.
 */
export function createDatabaseSource({ bottles, wishlist, settings }: Catalog): ChunkSource {
  return async (sink) => {
    const encoder = new TextEncoder();
    const preferencesJson = JSON.stringify(preferencesSchema.parse(settings));
    let text = `{"preferences":${preferencesJson},"wishlist":${JSON.stringify(wishlist)},"bottles":[`;
    let separator = "\n";
    for (const bottle of bottles) {
      text += separator + JSON.stringify(bottle);
      separator = ",\n";
      if (text.length >= CHUNK_LENGTH) {
        await sink(encoder.encode(text));
        text = "";
      }
    }
    await sink(encoder.encode(`${text}\n]}`));
  };
}

/** Parses the output of createDatabaseSource, and validates each record against its schema. */
export async function parseDatabase(
  source: ChunkSource,
  yieldIfDue: YieldIfDue,
): Promise<BackupDatabase> {
  const decoder = new TextDecoder();
  const bottles: Bottle[] = [];
  let firstLine = "";
  let lastLine = "";

  await source(async (chunk) => {
    const lines = (lastLine + decoder.decode(chunk, { stream: true })).split("\n");
    lastLine = lines.pop() ?? "";
    assertIntact(lastLine.length <= MAX_LINE_LENGTH, `line length exceeds ${MAX_LINE_LENGTH}`);
    firstLine ||= lines.shift() ?? "";
    for (const line of lines) {
      await yieldIfDue();
      bottles.push(parseBackupJson(line.endsWith(",") ? line.slice(0, -1) : line, bottleSchema));
    }
  });
  return { ...parseBackupJson(firstLine + lastLine, envelopeSchema), bottles };
}
