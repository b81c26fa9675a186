import { Tabs } from 'expo-router/js-tabs';
import { Fragment, type ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import { useImagePrefetch } from '@/hooks/content/useImagePrefetch';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import { LARGE_HEADER_TITLE_STYLE } from '@/tokens/typography';

import { Icon } from '../ui/Icon';

interface Tab {
  name: string;
  title: string;
  icon: IconName;
  focusedIcon: IconName;
  headerShown: boolean;
}

const TABS: Tab[] = [
  { name: 'index', title: t('home.tab'), icon: 'home', focusedIcon: 'homeFilled', headerShown: false },
  {
    name: 'program',
    title: t('program.title'),
    icon: 'program',
    focusedIcon: 'programFilled',
    headerShown: true,
  },
  { name: 'badge', title: t('badge.title'), icon: 'badge', focusedIcon: 'badge', headerShown: false },
  { name: 'schedule', title: t('schedule.tab'), icon: 'star', focusedIcon: 'starFilled', headerShown: true },
  {
    name: 'exhibitors',
    title: t('exhibitors.title'),
    icon: 'exhibitor',
    focusedIcon: 'exhibitorFilled',
    headerShown: true,
  },
];

export function EventTabs(): ReactNode {
  const palette = usePalette();
  const event = useEvent();
  // The tabs stay mounted below every screen of an event.
  useImagePrefetch();

  return (
    <Tabs
      // The key resets each tab's filters and scroll position when the user switches event.
      screenLayout={({ children }) => <Fragment key={event.id}>{children}</Fragment>}
      screenOptions={{
        headerShadowVisible: false,
        headerStyle: { backgroundColor: palette.background },
        headerTitleAlign: 'left',
        // The header's height is fixed, and would clip a scaled title.
        headerTitleAllowFontScaling: false,
        headerTitleStyle: LARGE_HEADER_TITLE_STYLE,
        headerRightContainerStyle: { paddingRight: 6 },
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.secondary,
        tabBarAllowFontScaling: false,
        tabBarIconStyle: { height: 24 },
        tabBarLabelStyle: { fontSize: 11, lineHeight: 16, flexShrink: 0 },
      }}
    >
      {TABS.map(({ name, icon, focusedIcon, ...options }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            ...options,
            tabBarButtonTestID: `tab-${options.title}`,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? focusedIcon : icon} color={focused ? 'primary' : 'secondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
