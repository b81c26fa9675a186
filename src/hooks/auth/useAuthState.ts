import { useStore } from 'zustand';

import { useAppScope } from '@/providers/contexts';
import type { AuthState } from '@/sync/auth/AuthController';

export function useAuthState(): AuthState {
  return useStore(useAppScope().auth.store);
}
