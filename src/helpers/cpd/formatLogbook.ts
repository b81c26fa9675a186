import { t } from '@/i18n';

import type { CpdRecord } from './cpdRecords';
import { type CsvColumn, formatCsv } from '../csv/formatCsv';

const COLUMNS: CsvColumn<CpdRecord>[] = [
  { header: t('cpd.columns.date'), getValue: ({ date }) => date },
  { header: t('cpd.columns.provider'), getValue: ({ event }) => event.cpdProvider },
  { header: t('cpd.columns.event'), getValue: ({ event }) => event.name },
  { header: t('cpd.columns.title'), getValue: ({ title }) => title },
  { header: t('cpd.columns.speakers'), getValue: ({ speakerNames }) => speakerNames.join('; ') },
  { header: t('cpd.columns.hours'), getValue: ({ cpdHours }) => cpdHours },
  { header: t('cpd.columns.category'), getValue: ({ category }) => t(`cpd.category.${category}`) },
];

export function formatLogbook(records: CpdRecord[]): string {
  return formatCsv(records, COLUMNS);
}
