import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Ballot } from '@/helpers/voting/ballot';
import type { VotingPhase } from '@/helpers/voting/votingPhase';
import { formatVotingSummary } from '@/helpers/voting/votingText';
import { useNow } from '@/hooks/device/useDeviceState';
import { useEvent } from '@/providers/contexts';
import { CITY_GRADIENTS } from '@/tokens/colors';

import { AppText } from '../ui/AppText';
import { GradientBackdrop } from '../ui/GradientBackdrop';
import { Icon } from '../ui/Icon';

export function VotingSummary({ phase, ballot }: { phase: VotingPhase; ballot: Ballot }): ReactNode {
  const event = useEvent();
  const { title, lines } = formatVotingSummary(event, phase, ballot, useNow());
  return (
    <View className="flex-row items-center gap-3 overflow-hidden rounded-xl p-4">
      <GradientBackdrop gradient={CITY_GRADIENTS[event.city]} ringPosition="bottom" />
      <Icon name={phase === 'upcoming' ? 'clock' : 'trophyFilled'} size={36} color="onDark" />
      <View className="flex-1">
        <AppText role="heading" variant="heading" color="onDark">
          {title}
        </AppText>
        {lines.map((line) => (
          <AppText key={line} variant="detail" color="onDark">
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}
