import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { createEventsQuery } from '@/queries/events/eventsQuery';
import type { UserScope } from '@/sync/userScope';
import type { Coordinates } from '@/types/device';

import type { SimulatedLocation } from '../standIns/SimulatedLocation';

export type LocationPreset = 'device' | 'venue' | 'perth' | 'denied';

const OPTIONS: { value: LocationPreset; label: string }[] = [
  { value: 'device', label: 'Device' },
  { value: 'venue', label: 'Venue' },
  { value: 'perth', label: 'Perth' },
  { value: 'denied', label: 'Denied' },
];

const PERTH: Coordinates = { latitude: -31.95, longitude: 115.86 };

interface LocationSectionProps {
  location: SimulatedLocation;
  scope: UserScope;
  preset: LocationPreset;
  onChange: (preset: LocationPreset) => void;
}

export function LocationSection({ location, scope, preset, onChange }: LocationSectionProps): ReactNode {
  function selectPreset(selectedPreset: LocationPreset): void {
    const overrides = { device: null, venue: findVenue(scope), perth: PERTH, denied: 'denied' } as const;
    location.setOverride(overrides[selectedPreset]);
    onChange(selectedPreset);
  }

  return (
    <Section title="Location">
      <SegmentedControl options={OPTIONS} value={preset} onChange={selectPreset} />
    </Section>
  );
}

/** Returns the venue of the selected event. */
function findVenue({ api, queryClient, selectedEventStore }: UserScope): Coordinates | null {
  const { eventId } = selectedEventStore.getState();
  const event = queryClient.getQueryData(createEventsQuery(api).queryKey)?.find(({ id }) => id === eventId);
  return event ? { latitude: event.venueLat, longitude: event.venueLng } : null;
}
