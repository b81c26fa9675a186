import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { MS_PER_SECOND } from '@/constants/time';
import { useRejectionNotice } from '@/hooks/sync/useQueue';
import { useScheduleNotice } from '@/hooks/updates/useScheduleNotice';
import { t } from '@/i18n';
import { useAppScope } from '@/providers/contexts';

import { BottomInset } from '../ui/BottomInset';
import { NoticeBar } from '../ui/NoticeBar';
import { ScheduleNoticeCard } from '../updates/ScheduleNoticeCard';

const TOAST_DURATION_MS = 4 * MS_PER_SECOND;
const ACTION_TOAST_DURATION_MS = 8 * MS_PER_SECOND;

/** These stay until dismissed, so they render below sheets, whose buttons they would cover. */
export function PersistentNotices(): ReactNode {
  return (
    <NoticeLayer>
      <ScheduleChangeNotice />
      <RejectionNotice />
    </NoticeLayer>
  );
}

/** These expire, so the keyboard must not cover them. */
export function TransientNotices(): ReactNode {
  return (
    <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <NoticeLayer>
        <ToastNotice />
      </NoticeLayer>
    </KeyboardStickyView>
  );
}

/** Floats above the tab bar or footer of every screen. */
function NoticeLayer({ children }: { children: ReactNode }): ReactNode {
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 bottom-20 gap-2">
      {children}
      <BottomInset />
    </View>
  );
}

function ScheduleChangeNotice(): ReactNode {
  const notice = useScheduleNotice();
  return notice && <ScheduleNoticeCard key={notice.change.item.id} notice={notice} />;
}

function RejectionNotice(): ReactNode {
  const notice = useRejectionNotice();
  if (!notice) return null;
  return (
    <NoticeBar
      isError
      message={t('common.rejected', { message: notice.message })}
      action={{ label: t('common.dismiss'), onPress: notice.dismissNotice }}
    />
  );
}

function ToastNotice(): ReactNode {
  const { toast, hideToast } = useStore(useAppScope().toastStore);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hideToast, toast]);

  // A toast's action belongs to the user who is signing out.
  useEffect(() => hideToast, [hideToast]);

  function handleActionPress(): void {
    hideToast();
    toast?.action?.onPress();
  }

  if (!toast) return null;
  return (
    <NoticeBar
      message={toast.message}
      action={toast.action && { label: toast.action.label, onPress: handleActionPress }}
    />
  );
}
