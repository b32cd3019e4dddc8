// Prints the parser's proposals for each label in a JSON file of the form [{ lines }].
import { readFileSync } from "node:fs";

import * as z from "zod";

import { parseLabel } from "@/lib/label/parse-label";

const frameSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
const lineSchema = z.union([
  z.string().transform((text) => ({ text })),
  z.object({ text: z.string(), frame: frameSchema.optional() }),
]);
const labelsSchema = z.array(z.object({ lines: z.array(lineSchema) }));

const [inputPath] = process.argv.slice(2);
if (!inputPath) {
  console.error("Usage: npm run inspect:label -- FILE");
  process.exit(2);
}

const labels = labelsSchema.parse(JSON.parse(readFileSync(inputPath, "utf8")));
const results = labels.map(({ lines }) =>
  Object.fromEntries(
    Object.entries(parseLabel(lines)).map(([field, finding]) => [field, finding?.value ?? null]),
  ),
);
console.log(JSON.stringify(results, null, 2));
