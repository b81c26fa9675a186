import { randomUUID } from 'node:crypto';

import { listRunPeriods } from '@/helpers/meetings/slotRun';
import { createMeetingItem, type MeetingSlot } from '@/helpers/meetings/slots';
import { formatFullName } from '@/helpers/text/names';
import { hasStarted, isOverlapping, type TimeRange } from '@/helpers/time/timeRange';
import type { Registration, User } from '@/types/api';

import type { FakeData } from '../FakeData';
import { type FakeRouter, HttpError, requireFound } from '../FakeRouter';

interface SlotRow extends TimeRange {
  id: string;
  exhibitorId: string;
  publisherId: string;
  booking: Registration | null;
}

export function addMeetingRoutes(router: FakeRouter, data: FakeData) {
  const slotsById = new Map<string, SlotRow>();

  function listSlots() {
    return [...slotsById.values()];
  }

  /** By default, someone other than `data.user` publishes the slot. */
  function addSlot(exhibitorId: string, timeRange: TimeRange, publisherId: string = randomUUID()) {
    const slot: SlotRow = { id: randomUUID(), exhibitorId, publisherId, booking: null, ...timeRange };
    slotsById.set(slot.id, slot);
    return slot;
  }

  function bookSlot(slot: SlotRow, registration: Registration) {
    const exhibitor = data.requireExhibitor(slot.exhibitorId);
    const item = createMeetingItem(slot, exhibitor, registration.userId, new Date());
    slot.booking = registration;
    data.meetingItems.push(item, { ...item, userId: slot.publisherId, title: formatFullName(registration) });
  }

  function releaseSlot(slot: SlotRow) {
    slot.booking = null;
    data.meetingItems = data.meetingItems.filter(({ id }) => id !== slot.id);
  }

  function deleteSlot(slot: SlotRow) {
    releaseSlot(slot);
    slotsById.delete(slot.id);
  }

  router.addRoute('get', '/exhibitors/{id}/meeting-slots', ({ user, params }) =>
    listSlots()
      .filter(({ exhibitorId }) => exhibitorId === params.id)
      .map((slot) => toResponse(slot, user)),
  );

  router.addRoute('post', '/exhibitors/{id}/meeting-slot-runs', ({ user, params, body }) => {
    if (listSlots().some((slot) => slot.publisherId === user.id && isOverlapping(slot, body))) {
      const message = 'That overlaps a meeting time you already offer.';
      throw new HttpError(422, { code: 'slot_overlap', message });
    }
    return listRunPeriods(body, new Date()).map((period) =>
      toResponse(addSlot(params.id, period, user.id), user),
    );
  });

  router.addRoute('delete', '/meeting-slots/{id}', ({ params }) => {
    const slot = slotsById.get(params.id);
    if (slot) deleteSlot(slot);
  });

  router.addRoute('put', '/meeting-slots/{id}/booking', ({ user, params }) => {
    const slot = requireFound(slotsById.get(params.id), 'slot_not_found', 'That time is no longer offered.');
    const registration = data.requireRegistration(user, data.requireExhibitor(slot.exhibitorId).eventId);
    if (!slot.booking) bookSlot(slot, registration);
    if (slot.booking?.id !== registration.id) {
      const message = 'Someone else has booked that time. Choose another.';
      throw new HttpError(422, { code: 'slot_taken', message });
    }
    return toResponse(slot, user);
  });

  router.addRoute('delete', '/meeting-slots/{id}/booking', ({ user, params }) => {
    const slot = slotsById.get(params.id);
    if (slot?.booking?.userId === user.id) releaseSlot(slot);
    else if (slot?.booking && isStaff(user, slot)) deleteSlot(slot);
  });

  return { listSlots, addSlot, bookSlot, deleteSlot };
}

function isStaff(user: User, slot: SlotRow) {
  return user.roles.some(({ exhibitorId }) => exhibitorId === slot.exhibitorId);
}

function toResponse(slot: SlotRow, user: User): MeetingSlot {
  const { publisherId, booking, ...fields } = slot;
  return {
    ...fields,
    isAvailable: !booking && !hasStarted(slot, new Date()),
    isOwnSlot: publisherId === user.id,
    isOwnBooking: booking?.userId === user.id,
    attendee:
      booking && isStaff(user, slot)
        ? { name: formatFullName(booking), company: booking.company, jobRole: booking.jobRole }
        : null,
  };
}
