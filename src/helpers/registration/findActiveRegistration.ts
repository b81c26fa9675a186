import type { Registration } from '@/types/api';

export function findActiveRegistration(
  registrations: Registration[],
  eventId: string,
): Registration | undefined {
  return registrations.find(
    (registration) => registration.eventId === eventId && registration.status !== 'cancelled',
  );
}
