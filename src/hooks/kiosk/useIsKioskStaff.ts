import { useStaffRole } from '@/hooks/auth/useCurrentUser';

export function useIsKioskStaff(): boolean {
  return useStaffRole()?.role === 'kioskStaff';
}
