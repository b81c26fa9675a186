import { useStaffRole } from '../auth/useCurrentUser';

/** Returns the id of the exhibitor that the user works for at the selected event. */
export function useOwnExhibitorId(): string | null {
  return useStaffRole()?.exhibitorId ?? null;
}
