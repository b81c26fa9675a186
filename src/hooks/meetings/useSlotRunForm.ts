import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { ApiError, getErrorMessage } from '@/api/errors';
import { createSlotRun, findRunError, listRunPeriods, type SlotRunValues } from '@/helpers/meetings/slotRun';
import type { TimeRange } from '@/helpers/time/timeRange';
import { t } from '@/i18n';
import { useEvent, useUserScope } from '@/providers/contexts';
import { publishSlotRun } from '@/queries/meetings/slotRequests';

import { useDateParam } from './useDateParam';
import { useNow } from '../device/useDeviceState';
import { useToast } from '../ui/useToast';

const DEFAULT_VALUES = { startMinute: 10 * 60, endMinute: 16 * 60, lengthMinutes: 30 };

interface SlotRunForm {
  values: SlotRunValues;
  updateValues: (change: Partial<SlotRunValues>) => void;
  /** The slots that submitting would publish. */
  periods: TimeRange[];
  /** Why `periods` is empty. */
  validationMessage: string | undefined;
  errorMessage: string | null;
  isSubmitting: boolean;
  submitForm: () => void;
}

export function useSlotRunForm(exhibitorId: string): SlotRunForm {
  const scope = useUserScope();
  const now = useNow();
  const showToast = useToast();
  const [initialDate] = useDateParam(now);
  const [values, setValues] = useState({ ...DEFAULT_VALUES, date: initialDate });
  const run = createSlotRun(useEvent(), values);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => publishSlotRun(scope, exhibitorId, run),
    onSuccess: (slots) => showToast({ message: t('meetings.publish.done', { count: slots.length }) }),
  });

  function updateValues(change: Partial<SlotRunValues>): void {
    if (error) reset();
    setValues({ ...values, ...change });
  }

  function showPublishedDay(): void {
    router.dismissTo({ pathname: '/meetings', params: { date: values.date } });
  }

  const fieldMessage = error instanceof ApiError ? Object.values(error.fields)[0] : undefined;
  return {
    values,
    updateValues,
    periods: listRunPeriods(run, now),
    validationMessage: findRunError(run, now),
    errorMessage: error && (fieldMessage ?? getErrorMessage(error)),
    isSubmitting: isPending,
    submitForm: () => mutate(undefined, { onSuccess: showPublishedDay }),
  };
}
