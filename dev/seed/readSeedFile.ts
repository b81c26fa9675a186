import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'papaparse';

import type { LogoStyle } from './images/drawLogo';
import type { PortraitStyle } from './images/drawPortrait';

/** The columns that the scripts read. The files' other columns go to the importer unchanged. */
export type SeedRows = {
  events: {
    slug: string;
    timezone: string;
    /** Days from today to the first day. */
    start_offset_days: string;
    day_count: string;
    check_in_code: string;
  };
  /** `day` counts from 1. */
  sessions: { day: string };
  speakers: { name: string };
  exhibitors: { name: string };
  sponsors: { name: string };
  logos: { name: string } & LogoStyle;
  portraits: { name: string } & PortraitStyle;
};

export function readSeedFile<Name extends keyof SeedRows>(name: Name): SeedRows[Name][] {
  const filePath = path.join(__dirname, 'data', `${name}.csv`);
  const { data, errors } = parse<SeedRows[Name]>(readFileSync(filePath, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  const [error] = errors;
  if (error) {
    throw new Error(`${filePath}, record index ${error.row}: ${error.message}`);
  }
  return data;
}
