import type { ReactNode } from 'react';

import { formatBooth } from '@/helpers/exhibitors/formatBooth';
import type { BookableTime } from '@/helpers/meetings/slots';
import { useBooking } from '@/hooks/meetings/useBooking';
import { t } from '@/i18n';
import type { Exhibitor, Registration } from '@/types/api';

import { MeetingTimeRow } from './MeetingTimeRow';
import { SharedDetails } from '../leads/SharedDetails';
import { ClashBanner } from '../schedule/ClashBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RequestStatusBanner } from '../ui/RequestStatusBanner';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

interface BookingSheetProps {
  exhibitor: Exhibitor;
  registration: Registration;
  time: BookableTime;
  onClose: () => void;
}

export function BookingSheet({ exhibitor, registration, time, onClose }: BookingSheetProps): ReactNode {
  const { bookTime, isBooking, isTimeUnavailable, errorMessage } = useBooking(exhibitor, onClose);
  return (
    <Sheet isOpen title={t('meetings.book.confirmTitle')} onClose={onClose}>
      <RowGroup>
        <MeetingTimeRow timeRange={time} detail={formatBooth(exhibitor)} />
      </RowGroup>
      <ClashBanner timeRange={time} ownKeys={time.slotIds} />
      <AppText color="secondary">{t('meetings.book.confirmMessage', { name: exhibitor.name })}</AppText>
      <SharedDetails registration={registration} />
      <RequestStatusBanner offlineMessage={t('meetings.book.offline')} errorMessage={errorMessage} />
      {isTimeUnavailable ? (
        <Button label={t('meetings.book.chooseAnother')} onPress={onClose} />
      ) : (
        <>
          <Button label={t('meetings.book.confirm')} isLoading={isBooking} onPress={() => bookTime(time)} />
          <Button label={t('common.cancel')} variant="plain" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
