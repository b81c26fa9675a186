import { useStaffRole } from '../auth/useCurrentUser';

export function useIsKioskStaff(): boolean {
  return useStaffRole()?.role === 'kioskStaff';
}
