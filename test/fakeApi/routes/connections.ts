import { addLeadRoutes } from './leads';
import { FakeContacts } from '../FakeContacts';
import type { FakeData } from '../FakeData';
import { type FakeRouter, requireFound } from '../FakeRouter';

export function addConnectionRoutes(router: FakeRouter, data: FakeData) {
  const contacts = new FakeContacts(data);
  addLeadRoutes(router, data, contacts);

  function listConnections(userId: string) {
    return contacts.connections.filter(({ ownerUserId }) => ownerUserId === userId);
  }

  function resolveBadge(eventId: string, identifier: string) {
    const attendee = data.registrations.find(
      (row) =>
        row.eventId === eventId &&
        row.status !== 'cancelled' &&
        [row.badgeToken, row.badgeCode].includes(identifier),
    );
    return requireFound(attendee, 'badge_not_found', 'Not registered for this event');
  }

  router.addRoute('get', '/connections', ({ user, query }) =>
    listConnections(user.id).filter(({ eventId }) => eventId === query.eventId),
  );

  router.addRoute('post', '/connections', ({ user, body }) => {
    const role = user.roles.find(({ eventId }) => eventId === body.eventId);
    if (!role) data.requireRegistration(user, body.eventId);
    const attendee = resolveBadge(body.eventId, body.badgeIdentifier);
    const occurredAt = body.occurredAt ?? new Date().toISOString();
    const connection =
      listConnections(user.id).find(({ otherRegistrationId }) => otherRegistrationId === attendee.id) ??
      contacts.addConnection(attendee, { ownerUserId: user.id, createdAt: occurredAt });

    if (role?.exhibitorId) {
      const lead = contacts.recordLead(role.exhibitorId, attendee, { kind: 'scan', occurredAt });
      lead.leadRating = body.leadRating ?? lead.leadRating;
      connection.leadId = lead.id;
    }
    if (body.note || connection.note === '')
      connection.isNoteShared = Boolean(role?.exhibitorId) && !body.isNotePrivate;
    if (body.note) connection.note = body.note;
    if (body.note && connection.isNoteShared) contacts.saveLeadNote(connection.leadId, user, body.note);
    return connection;
  });

  router.addRoute('patch', '/connections/{id}', ({ user, params, body }) => {
    const connection = requireFound(
      listConnections(user.id).find(({ id }) => id === params.id),
      'connection_not_found',
      'We could not find that connection.',
    );
    connection.note = body.note;
    connection.isNoteShared &&= !body.isNotePrivate;
    if (connection.isNoteShared) contacts.saveLeadNote(connection.leadId, user, body.note);
    return connection;
  });

  router.addRoute('delete', '/connections/{id}', ({ params }) => {
    contacts.connections = contacts.connections.filter(({ id }) => id !== params.id);
  });

  return contacts;
}
