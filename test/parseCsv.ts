import { parse } from 'papaparse';

/** Returns the rows of `csv`, keyed by header. */
export function parseCsv(csv: string) {
  return parse<Record<string, string>>(csv, { header: true, delimiter: ',' }).data;
}
