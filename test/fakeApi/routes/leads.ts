import type { User } from '@/types/api';

import type { FakeContacts } from '../FakeContacts';
import type { FakeData } from '../FakeData';
import { type FakeRouter, HttpError, requireFound } from '../FakeRouter';

function isStaffOf(user: User, exhibitorId: string) {
  return user.roles.some((role) => role.exhibitorId === exhibitorId);
}

export function addLeadRoutes(router: FakeRouter, data: FakeData, contacts: FakeContacts) {
  router.addRoute('get', '/exhibitors/{id}/leads', ({ user, params }) => {
    if (isStaffOf(user, params.id))
      return contacts.leads.filter(({ exhibitorId }) => exhibitorId === params.id);
    throw new HttpError(403, {
      code: 'exhibitor_role_required',
      message: "Only this exhibitor's staff can do that.",
    });
  });

  router.addRoute('patch', '/leads/{id}', ({ user, params, body: { note, leadRating } }) => {
    const lead = requireFound(
      contacts.leads.find(({ id, exhibitorId }) => id === params.id && isStaffOf(user, exhibitorId)),
      'lead_not_found',
      'We could not find that lead.',
    );
    if (leadRating !== undefined) lead.leadRating = leadRating;
    if (typeof note === 'string') {
      contacts.saveLeadNote(lead.id, user, note);
      const connection = contacts.connections.find(
        ({ leadId, ownerUserId }) => leadId === lead.id && ownerUserId === user.id,
      );
      if (connection?.isNoteShared) connection.note = note;
    }
    return lead;
  });

  router.addRoute('get', '/contact-requests', ({ user }) =>
    contacts.leads.flatMap(({ exhibitorId, registrationId, sources }) => {
      const registration = data.listRegistrations(user).find(({ id }) => id === registrationId);
      const request = sources.find(({ kind }) => kind === 'contactRequest');
      return registration && request
        ? [{ exhibitorId, eventId: registration.eventId, createdAt: request.occurredAt }]
        : [];
    }),
  );

  router.addRoute('put', '/contact-requests/{exhibitorId}', ({ user, params: { exhibitorId } }) => {
    const attendee = data.requireRegistration(user, data.requireExhibitor(exhibitorId).eventId);
    contacts.recordLead(exhibitorId, attendee, {
      kind: 'contactRequest',
      occurredAt: new Date().toISOString(),
    });
  });
}
