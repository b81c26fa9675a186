import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/helpers/text/joinDetails';
import { formatRelativeToDay } from '@/helpers/time/formatTime';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Lead } from '@/types/contacts';

import { AppText } from '../ui/AppText';
import { IconLabel } from '../ui/IconLabel';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function TeammateNotes({ notes }: { notes: Lead['notes'] }): ReactNode {
  const event = useEvent();
  const now = useNow();
  if (notes.length === 0) return null;
  return (
    <Section title={t('leads.teamNotes')}>
      <RowGroup>
        {notes.map(({ id, note, authorLabel, updatedAt }) => (
          <View key={id} className="gap-2 border-t border-border p-3">
            <AppText selectable>{note}</AppText>
            <IconLabel
              icon="person"
              label={joinDetails(
                authorLabel ?? t('leads.formerTeammate'),
                formatRelativeToDay(event, updatedAt, now),
              )}
            />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
