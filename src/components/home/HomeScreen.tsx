import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useEvent } from '@/providers/contexts';
import { CITY_GRADIENTS } from '@/tokens/colors';

import { ExhibitorStaffCard } from './ExhibitorStaffCard';
import { HighlightCard } from './HighlightCard';
import { HomeHeader } from './HomeHeader';
import { ProgramTile, ScheduleTile } from './PlanningTiles';
import { BadgeTile } from '../badge/BadgeTile';
import { CheckInTile } from '../checkIn/CheckInTile';
import { ConnectionsHomeRow } from '../connections/ConnectionsHomeRow';
import { CpdHomeRow } from '../cpd/CpdHomeRow';
import { ExhibitorsTile } from '../exhibitors/ExhibitorsTile';
import { KioskHomeCard } from '../kiosk/KioskHomeCard';
import { SpeakersTile } from '../speakers/SpeakersTile';
import { SponsorsTile } from '../sponsors/SponsorsTile';
import { GradientBackdrop } from '../ui/GradientBackdrop';
import { LightStatusBar } from '../ui/LightStatusBar';
import { RowGroup } from '../ui/RowGroup';
import { TopInset } from '../ui/TopInset';
import { VotingTile } from '../voting/VotingTile';

export function HomeScreen(): ReactNode {
  const gradient = CITY_GRADIENTS[useEvent().city];
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View className="flex-1">
      <LightStatusBar />
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      >
        <View>
          <GradientBackdrop gradient={gradient} />
          <TopInset />
          <HomeHeader />
        </View>
        <View className="-mt-10 gap-3 px-4 pb-4">
          <KioskHomeCard />
          <ExhibitorStaffCard />
          <HighlightCard />
          <View className="flex-row flex-wrap gap-2">
            <ProgramTile />
            <ScheduleTile />
            <ExhibitorsTile />
            <SpeakersTile />
            <SponsorsTile />
            <VotingTile />
            <BadgeTile />
            <CheckInTile />
          </View>
          <RowGroup>
            <CpdHomeRow />
            <ConnectionsHomeRow />
          </RowGroup>
        </View>
      </ScrollView>
      {/* Keeps the light status bar legible once light content scrolls under it. */}
      {isScrolled && (
        <View className="absolute inset-x-0 top-0" style={{ backgroundColor: gradient[0] }}>
          <TopInset />
        </View>
      )}
    </View>
  );
}
