import { findBest, isTypical } from "../ranking";
import { fitsField, guessField, sampleColumn } from "./field-fit";
import { COMMUNITY_HEADERS } from "./header-aliases";
import {
  findHeaderSizeUnit,
  getNamePosition,
  type HeaderMatch,
  matchHeader,
  normalizeHeader,
} from "./header-matching";
import {
  type ImportField,
  isMultiColumnField,
  isParsedField,
  type MappedField,
} from "./import-fields";
import type { Table } from "./table";

type Candidate = { header: string; samples: string[]; match?: HeaderMatch; field: ImportField };

/** The currency field of a plain "Currency" column, by the field of the column before it. */
const ADJACENT_CURRENCY_FIELDS: Partial<Record<ImportField, MappedField>> = {
  value: "valueCurrency",
  salePrice: "saleCurrency",
};

function listPossibleFields(
  header: string,
  { alias, fields }: HeaderMatch,
  hasTastingColumns: boolean,
): readonly MappedField[] {
  // Without a nose or palate beside it, "Finish" is the cask finish.
  if (alias === "finish" && !hasTastingColumns) return ["caskType"];
  return fields[0] === "fillPercent" && findHeaderSizeUnit(header) ? ["remainingMl"] : fields;
}

function matchColumns(table: Table): Candidate[] {
  const headerKeys = table.headers.map(normalizeHeader);
  const ignoredKeys = headerKeys.flatMap((key) => COMMUNITY_HEADERS.get(key) ?? []);
  const matches = table.headers.map((header) =>
    ignoredKeys.includes(normalizeHeader(header)) ? undefined : matchHeader(header),
  );
  const hasTastingColumns = matches.some((match) => /^(nose|palate)$/.test(match?.fields[0] ?? ""));

  return table.headers.map((header, index) => {
    const match = matches[index];
    const samples = sampleColumn(table, index);
    const fields = match ? listPossibleFields(header, match, hasTastingColumns) : [];
    const field = fields.find((candidate) => fitsField(samples, candidate)) ?? fields[0];
    const isOtherUnit = field === "strengthUnit" && !fitsField(samples, field);
    return { header, samples, match, field: field && !isOtherUnit ? field : "skip" };
  });
}

function chooseColumn(candidates: readonly Candidate[], field: MappedField): Candidate | undefined {
  return findBest(candidates, ({ samples, match }) => [
    Number(fitsField(samples, field)),
    -(match?.rank ?? 0),
  ]);
}

function pairCurrencyColumns(columns: Candidate[]): void {
  if (columns.filter(({ field }) => field === "currency").length < 2) return;
  columns.forEach((column, index) => {
    const adjacentField = ADJACENT_CURRENCY_FIELDS[columns[index - 1]?.field ?? "skip"];
    if (column.field === "currency" && adjacentField) column.field = adjacentField;
  });
}

/** Leaves each single-column field on its best column. Text from the others goes to the notes. */
function resolveConflicts(columns: Candidate[]): void {
  for (const field of new Set(columns.map((column) => column.field))) {
    if (isMultiColumnField(field)) continue;
    const rivals = columns.filter((column) => column.field === field);
    const chosenColumn = chooseColumn(rivals, field);
    for (const column of rivals) {
      if (column !== chosenColumn) column.field = isParsedField(field) ? "skip" : "notes";
    }
  }
}

/** Returns the first unmapped text column with the most different values. */
function guessNameColumn(columns: readonly Candidate[]): Candidate | undefined {
  const textColumns = columns.filter(
    ({ field, match, samples }) =>
      (field === "skip" || match?.alias === "description") &&
      fitsField(samples, "name") &&
      !isTypical(samples, (text) => /^(https?:|\/|\d{4}-\d\d)/.test(text)),
  );
  return findBest(textColumns, ({ header, samples }) => [
    Number(/name|navn|namn|naam|\bnom/i.test(header)),
    Number(new Set(samples).size * 2 > samples.length),
    samples.length,
  ]);
}

/** Returns whether the names leave out the distillery, as "16 Year Old" does. */
function areNamesPartial(names: readonly string[], distilleries: readonly string[]): boolean {
  const hasAgeStatement = names.some((name) => fitsField([name], "age"));
  const lacksDistillery = (name: string): boolean =>
    !distilleries.some((text) => name.includes(text));
  return names.length === 0 || (hasAgeStatement && isTypical(names, lacksDistillery));
}

function isRowNumbering({ samples }: Candidate): boolean {
  return samples.length > 1 && samples.every((text, index) => Number(text) === index + 1);
}

function chooseNameColumns(columns: Candidate[]): void {
  const nameColumns = columns.filter(({ field }) => field === "name");
  const mainColumns = nameColumns.filter(({ header }) => getNamePosition(header) === "main");
  const mainColumn = chooseColumn(
    mainColumns.filter((column) => !isRowNumbering(column)),
    "name",
  );
  for (const column of mainColumns) if (column !== mainColumn) column.field = "skip";

  const prefixColumn = nameColumns.find(({ header }) => getNamePosition(header) === "prefix");
  const distilleryColumn = columns.find(({ field }) => field === "distillery");
  if (prefixColumn?.samples.length) return;
  if (!areNamesPartial(mainColumn?.samples ?? [], distilleryColumn?.samples ?? [])) return;

  const guessedColumn = guessNameColumn(columns);
  const hasNames = columns.some(({ field, samples }) => field === "name" && samples.length > 0);
  if (distilleryColumn?.samples.length) distilleryColumn.field = "distilleryAndName";
  else if (guessedColumn && !hasNames) guessedColumn.field = "name";
}

/** Proposes one field per column, from the headers and the first cells. */
export function proposeFields(table: Table): ImportField[] {
  const columns = matchColumns(table);
  pairCurrencyColumns(columns);
  resolveConflicts(columns);
  if (!table.isOwnExport) chooseNameColumns(columns);

  if (table.headerRowNumber === null) {
    const isAvailable = (field: MappedField): boolean =>
      columns.every((column) => column.field !== field);
    for (const column of columns) {
      if (column.field === "skip") column.field = guessField(column.samples, isAvailable) ?? "skip";
    }
  }
  return columns.map(({ field }) => field);
}
