import { t } from '@/i18n';
import type { Exhibitor } from '@/types/api';

import { joinDetails } from '../text/joinDetails';

/** `Booth A12` */
export function formatBooth({ boothNumber }: Pick<Exhibitor, 'boothNumber'>): string {
  return t('exhibitors.booth', { boothNumber });
}

/** `Booth A12 · Large` */
export function formatBoothAndSize(exhibitor: Exhibitor): string {
  return joinDetails(formatBooth(exhibitor), t(`exhibitors.boothSize.${exhibitor.boothSize}`));
}
