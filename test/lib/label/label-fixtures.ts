import { parseLabel } from "@/lib/label/parse-label";

/** Text alone, or with its x, y, width and height in percent of the image. */
type LineFixture = string | [text: string, ...frame: number[]];

export function createLines(fixtures: readonly LineFixture[]) {
  return fixtures.map((fixture) => {
    if (typeof fixture === "string") return { text: fixture };
    const [text, ...percentages] = fixture;
    const [x, y, width, height] = percentages.map((percentage) => percentage / 100);
    return { text, frame: { x, y, width, height } };
  });
}

/** Returns the value of each field. A "|" in a text separates lines. */
export function parseLabelValues(...fixtures: LineFixture[]) {
  const lines = fixtures.flatMap((fixture) =>
    createLines(typeof fixture === "string" ? fixture.split("|") : [fixture]),
  );
  return Object.fromEntries(
    Object.entries(parseLabel(lines)).map(([field, finding]) => [field, finding?.value]),
  );
}
