import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { LEAD_RATINGS } from '@/helpers/leads/leadList';
import { useServices } from '@/hooks/device/useServices';
import { t } from '@/i18n';
import type { LeadRating } from '@/types/contacts';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

const RATING_STYLES = {
  hot: { tone: 'danger', selectedClasses: 'border-danger bg-danger-background' },
  warm: { tone: 'warning', selectedClasses: 'border-warning bg-warning-background' },
  cold: { tone: 'info', selectedClasses: 'border-info bg-info-background' },
} as const;

export function RatingPill({ rating }: { rating: LeadRating }): ReactNode {
  return <Pill icon={rating} tone={RATING_STYLES[rating].tone} label={t(`leads.ratings.${rating}`)} />;
}

interface RatingPickerProps {
  value: LeadRating | null;
  /** Receives null when the selected rating is pressed again. */
  onChange: (rating: LeadRating | null) => void;
}

export function RatingPicker({ value, onChange }: RatingPickerProps): ReactNode {
  const { playHaptic } = useServices();

  function toggleRating(rating: LeadRating): void {
    playHaptic('selection');
    onChange(rating === value ? null : rating);
  }

  return (
    <View role="radiogroup" aria-label={t('leads.rating')} className="flex-row flex-wrap gap-2">
      {LEAD_RATINGS.map((rating) => {
        const { tone, selectedClasses } = RATING_STYLES[rating];
        const isSelected = rating === value;
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={isSelected}
            onPress={() => toggleRating(rating)}
            className={twJoin(
              'min-h-11 min-w-[30%] grow flex-row items-center justify-center gap-1.5 rounded-xl border px-2',
              isSelected ? selectedClasses : 'border-border bg-card',
            )}
          >
            <Icon name={rating} size={18} color={isSelected ? tone : 'secondary'} />
            <AppText
              variant="label"
              color={isSelected ? tone : 'content'}
              className={isSelected ? 'font-bold' : 'font-medium'}
            >
              {t(`leads.ratings.${rating}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
