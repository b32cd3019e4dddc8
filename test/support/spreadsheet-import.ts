import Papa from "papaparse";

import { importFile, type ImportOverrides } from "@dev/scripts/import-file";

import { createCatalogFixture, TEST_NOW } from "./fixtures";

type Options = ImportOverrides & {
  catalog?: ReturnType<typeof createCatalogFixture>;
  regionCode?: string;
};

/** Imports CSV text or file bytes, by default into an empty Pro catalog in Britain. */
export async function importContent(content: string | Uint8Array, options: Options = {}) {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  const emptyCatalog = createCatalogFixture({ settings: { proUnlocked: true } });
  const defaults = { catalog: emptyCatalog, now: TEST_NOW, regionCode: "GB" };
  const result = await importFile(bytes, { ...defaults, ...options });
  return {
    ...result,
    bottles: result.catalog.bottles,
    names: result.catalog.bottles.map(({ name }) => name),
    fields: result.preview.mapping.fields,
    questionHeaders: result.preview.columns.flatMap(({ question, header }) =>
      question ? [header] : [],
    ),
  };
}

/** Imports one column, beside a column of different names. */
export function importColumn(header: string, cells: string[], options?: Options) {
  const rows = cells.map((cell, index) => [`Bottle ${index + 1}`, cell]);
  return importContent(Papa.unparse([["Name", header], ...rows]), options);
}

/** Removes what differs between two imports of the same bottles. */
export function omitGeneratedFields(bottles: readonly object[]) {
  const generatedKeys = ["id", "importKey", "createdAt", "updatedAt"];
  return JSON.parse(
    JSON.stringify(bottles, (key, value) => {
      if (generatedKeys.includes(key)) return undefined;
      return key === "recordedAt" ? value.slice(0, 10) : value;
    }),
  );
}
