import type { ColumnFormat } from "../cells/field-readers";
import { proposeFields } from "./field-proposal";
import { type ImportField, isMultiColumnField } from "./import-fields";
import type { Table } from "./table";

/** A table, with the user's or the proposed choices for its columns. */
export type TableMapping = {
  table: Table;
  fields: readonly ImportField[];
  /** The user's answers to format questions, by column index. */
  answers: Readonly<Partial<Record<number, ColumnFormat>>>;
};

export function proposeMapping(table: Table): TableMapping {
  return { table, fields: proposeFields(table), answers: {} };
}

/** Maps one column to `field`. A field that takes one column is removed from its previous one. */
export function assignField(
  { table, fields, answers }: TableMapping,
  columnIndex: number,
  field: ImportField,
): TableMapping {
  const isUnchanged = fields[columnIndex] === field;
  return {
    table,
    fields: fields
      .map((current) => (current === field && !isMultiColumnField(field) ? "skip" : current))
      .with(columnIndex, field),
    answers: isUnchanged ? answers : { ...answers, [columnIndex]: undefined },
  };
}
