import { useAppScope } from '@/providers/contexts';
import type { Toast } from '@/stores/toastStore';

export function useToast(): (toast: Toast) => void {
  return useAppScope().toastStore.getState().showToast;
}
