import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MS_PER_MINUTE } from '@/constants/time';
import { formatTime } from '@/helpers/time/formatTime';
import { useOwnExhibitorId } from '@/hooks/leads/useOwnExhibitorId';
import { useSlotRunForm } from '@/hooks/meetings/useSlotRunForm';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { t } from '@/i18n';

import { EventDayControl } from './EventDayControl';
import { MeetingTimeRow } from './MeetingTimeRow';
import { StaffOnlyView } from '../leads/StaffOnlyView';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { RequestStatusBanner } from '../ui/RequestStatusBanner';
import { RowGroup } from '../ui/RowGroup';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';
import { Section } from '../ui/Section';
import { SelectField } from '../ui/SelectField';

const UTC = { utcOffsets: [] };

/** Each half hour from 7:00 am to 9:00 pm. */
const TIME_OPTIONS = Array.from({ length: 29 }, (_, index) => 7 * 60 + index * 30).map((minuteOfDay) => ({
  value: minuteOfDay,
  label: formatTime(UTC, minuteOfDay * MS_PER_MINUTE),
}));

const LENGTH_OPTIONS = [10, 15, 20, 30, 45, 60].map((count) => ({
  value: count,
  label: t('meetings.minutes', { count }),
}));

export function PublishSlotsScreen(): ReactNode {
  const exhibitorId = useOwnExhibitorId();
  if (!exhibitorId)
    return (
      <StaffOnlyView
        screenTitle={t('meetings.publish.title')}
        message={t('meetings.team.staffOnlyMessage')}
      />
    );
  return (
    <>
      <ScreenHeader title={t('meetings.publish.title')} />
      <SlotRunForm exhibitorId={exhibitorId} />
    </>
  );
}

function SlotRunForm({ exhibitorId }: { exhibitorId: string }): ReactNode {
  const { values, updateValues, periods, validationMessage, errorMessage, isSubmitting, submitForm } =
    useSlotRunForm(exhibitorId);
  const timeFieldClass = useIsLargeText() ? 'w-full' : 'flex-1';
  const firstPeriod = periods[0];
  const lastPeriod = periods.at(-1);

  return (
    <ScrollFrame
      footer={
        <>
          <RequestStatusBanner offlineMessage={t('meetings.publish.offline')} errorMessage={errorMessage} />
          <Button
            label={t('meetings.publish.submit')}
            isDisabled={periods.length === 0}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <AppText color="secondary">{t('meetings.publish.intro')}</AppText>
      <FieldFrame label={t('meetings.publish.day')}>
        <EventDayControl value={values.date} onChange={(date) => updateValues({ date })} />
      </FieldFrame>
      <View className="flex-row flex-wrap gap-3">
        <SelectField
          label={t('meetings.publish.from')}
          options={TIME_OPTIONS}
          value={values.startMinute}
          onChange={(startMinute) => updateValues({ startMinute })}
          className={timeFieldClass}
        />
        <SelectField
          label={t('meetings.publish.to')}
          options={TIME_OPTIONS}
          value={values.endMinute}
          errorMessage={validationMessage}
          onChange={(endMinute) => updateValues({ endMinute })}
          className={timeFieldClass}
        />
      </View>
      <SelectField
        label={t('meetings.publish.length')}
        options={LENGTH_OPTIONS}
        value={values.lengthMinutes}
        onChange={(lengthMinutes) => updateValues({ lengthMinutes })}
      />
      {firstPeriod && lastPeriod && (
        <Section title={t('meetings.publish.previewTitle')}>
          <RowGroup>
            <MeetingTimeRow
              timeRange={{ startsAt: firstPeriod.startsAt, endsAt: lastPeriod.endsAt }}
              detail={t('meetings.publish.preview', { count: periods.length })}
            />
          </RowGroup>
        </Section>
      )}
    </ScrollFrame>
  );
}
