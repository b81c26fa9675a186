import { postCheckIn } from '@/api/checkIns';
import type { Registration, Schemas } from '@/types/api';

import type { MutationDefinition } from '../mutationDefinition';
import { createRegistrationsQuery } from '../registrations/registrationsQuery';

export type PresenceProof = Exclude<Schemas['CheckInMethod'], { method: 'kiosk' }>;

export const selfCheckInMutation: MutationDefinition<
  PresenceProof & { eventId: string; occurredAt: string }
> = {
  type: 'checkInSelf',
  resource: 'selfCheckIn',
  async sendMutation({ api, updateQuery }, request) {
    const { registrationId, checkedInAt } = await postCheckIn(api, request);
    await updateQuery(createRegistrationsQuery(api), (registrations) =>
      registrations?.map((registration): Registration =>
        registration.id === registrationId
          ? { ...registration, status: 'checkedIn', checkedInAt }
          : registration,
      ),
    );
  },
};
