import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { formatBooth } from '@/helpers/exhibitors/formatBooth';
import { joinDetails } from '@/helpers/text/joinDetails';
import type { BallotEntry } from '@/helpers/voting/ballot';
import { t } from '@/i18n';
import type { Exhibitor } from '@/types/api';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { IconLabel } from '../ui/IconLabel';
import { Touchable } from '../ui/Touchable';

interface BoothOptionProps {
  exhibitor: Exhibitor;
  /** The user's votes in the exhibitor's booth size. */
  ballotEntry: BallotEntry;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (exhibitorId: string) => void;
}

export function BoothOption({
  exhibitor,
  ballotEntry,
  isSelected,
  isDisabled,
  onSelect,
}: BoothOptionProps): ReactNode {
  const isQueued = ballotEntry.queued?.id === exhibitor.id;
  const isCast = ballotEntry.cast?.id === exhibitor.id;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(exhibitor.id)}
      className={twJoin(
        'mb-2 flex-row items-center gap-3 rounded-xl',
        // The padding compensates for the border, so that selecting moves nothing.
        isSelected
          ? 'border-2 border-primary bg-primary-background p-[11px]'
          : 'border border-border bg-card p-[12px]',
      )}
    >
      <Avatar name={exhibitor.name} imageUrl={exhibitor.logoUrl} kind="company" />
      <View className="flex-1">
        <AppText variant="strong">{exhibitor.name}</AppText>
        <AppText variant="detail" color="secondary">
          {joinDetails(formatBooth(exhibitor), exhibitor.categories[0])}
        </AppText>
        {isQueued && <IconLabel icon="clock" color="warning" label={t('voting.queued')} />}
        {isCast && !isQueued && (
          <IconLabel icon="trophyFilled" color="primary" label={t('voting.yourVote')} />
        )}
      </View>
      {isSelected && <Icon name="checkCircle" color="primary" />}
      {!isSelected && !isDisabled && <Icon name="radioOff" color="secondary" />}
    </Touchable>
  );
}
