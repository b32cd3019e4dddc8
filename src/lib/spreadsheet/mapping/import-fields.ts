import { FIELD_READERS, type ParsedField, type ParsedValues } from "../cells/field-readers";

const LABELS_BY_GROUP = {
  Bottle: {
    name: "Name",
    distillery: "Distillery",
    distilleryAndName: "Distillery and name",
    category: "Category",
    age: "Age",
    strengthAbv: "Strength",
    strengthUnit: "Strength unit",
    sizeMl: "Size",
    quantity: "Quantity",
    notes: "Notes",
  },
  "On the shelf": {
    status: "Status",
    fillPercent: "Fill level",
    remainingMl: "Volume left",
    location: "Location",
    openedAt: "Date opened",
    finishedAt: "Date finished",
    openCount: "Bottles open",
    sealedCount: "Bottles sealed",
  },
  "Purchase and value": {
    price: "Price paid",
    currency: "Currency",
    purchaseDate: "Purchase date",
    seller: "Seller",
    value: "Value",
    valueCurrency: "Value currency",
    valueDate: "Value date",
    valueNote: "Value note",
  },
  "Origin and cask": {
    region: "Region",
    country: "Country",
    bottler: "Bottler",
    caskType: "Cask type",
    caskNumber: "Cask number",
    vintageYear: "Vintage",
    bottlingYear: "Year bottled",
    batch: "Batch",
    bottleNumber: "Bottle number",
  },
  "Tasting note": {
    rating: "Rating",
    nose: "Nose",
    palate: "Palate",
    finish: "Finish",
    tastingText: "Tasting note",
    tastingDate: "Date tasted",
  },
  "Sold or given away": {
    archived: "Archived",
    archiveReason: "Archive reason",
    archivedAt: "Date archived",
    salePrice: "Sale price",
    saleCurrency: "Sale currency",
  },
};

type GroupTitle = keyof typeof LABELS_BY_GROUP;

export type MappedField = {
  [TTitle in GroupTitle]: keyof (typeof LABELS_BY_GROUP)[TTitle];
}[GroupTitle];

/** What a column is imported as. */
export type ImportField = MappedField | "skip";

/** The values read from one row. A field without a reader holds text. */
export type FieldValues = Partial<ParsedValues & Record<Exclude<MappedField, ParsedField>, string>>;

export const FIELD_LABELS: Record<ImportField, string> = Object.assign(
  { skip: "Skip" },
  ...Object.values(LABELS_BY_GROUP),
);

export const FIELD_GROUPS = Object.entries(LABELS_BY_GROUP).map(([title, labels]) => ({
  title,
  fields: Object.keys(labels) as MappedField[],
}));

export const AMOUNT_FIELDS = ["price", "value", "salePrice"] as const;
export type AmountField = (typeof AMOUNT_FIELDS)[number];

function createFieldGuard<TField extends ImportField>(
  fields: readonly TField[],
): (field: ImportField) => field is TField {
  const fieldSet = new Set<ImportField>(fields);
  return (field): field is TField => fieldSet.has(field);
}

export const isAmountField = createFieldGuard(AMOUNT_FIELDS);
export const isCountField = createFieldGuard(["quantity", "openCount", "sealedCount"]);
export const isCurrencyField = createFieldGuard(["currency", "valueCurrency", "saleCurrency"]);
export const isNoteField = createFieldGuard(["notes", "nose", "palate", "finish", "tastingText"]);
export const isMultiColumnField = createFieldGuard(["name", "notes", "location", "status", "skip"]);
export const isDateField = createFieldGuard([
  "purchaseDate",
  "openedAt",
  "finishedAt",
  "valueDate",
  "tastingDate",
  "archivedAt",
]);

export function isParsedField(field: ImportField): field is ParsedField {
  return field in FIELD_READERS;
}

export function isNameField(field: ImportField): boolean {
  return field === "name" || field === "distilleryAndName";
}
