import { unparse } from 'papaparse';

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

// papaparse's default pattern misses multi-line cells, leading spaces and full-width signs.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

export interface CsvColumn<Item> {
  header: string;
  getValue: (item: Item) => string | number | null | undefined;
}

/** Returns CSV with a byte order mark and one row per item. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsv<Item>(items: Item[], columns: CsvColumn<Item>[]): string {
  const headerRow = columns.map(({ header }) => header);
  const rows = items.map((item) => columns.map(({ getValue }) => getValue(item)));
  return BYTE_ORDER_MARK + unparse([headerRow, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
