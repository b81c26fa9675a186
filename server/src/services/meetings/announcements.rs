//! Tells the two parties of a meeting about a change to it.

use sea_orm::{ColumnTrait, DatabaseTransaction, EntityTrait, QueryFilter};
use time::OffsetDateTime;
use uuid::Uuid;

use crate::entities::{event, exhibitor, meeting_slot};
use crate::error::AppError;
use crate::gateways::change_notifications::notify_user_changed;
use crate::services::notices::time_text::format_day_and_time;
use crate::services::notices::{Notice, NoticeKind, enqueue_notice};

#[derive(Clone, Copy)]
pub enum MeetingChange {
    Booked,
    CancelledByAttendee,
    CancelledByPublisher,
    /// By an organiser, or by a colleague of the publisher.
    CancelledByThirdParty,
}

/// Refreshes the apps of both parties. Until the meeting ends, it also enqueues a notice for each
/// party that did not make `change`.
pub async fn announce_change(
    transaction: &DatabaseTransaction,
    slot: &meeting_slot::Model,
    attendee_user_id: Uuid,
    change: MeetingChange,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    notify_user_changed(transaction, attendee_user_id).await?;
    notify_user_changed(transaction, slot.publisher_user_id).await?;
    if slot.ends_at <= now {
        return Ok(());
    }

    let (exhibitor, event) = exhibitor::Entity::find_by_id(slot.exhibitor_id)
        .find_both_related(event::Entity)
        .one(transaction)
        .await?
        .ok_or_else(|| AppError::internal(format!("meeting slot {} has no exhibitor", slot.id)))?;
    let start = format_day_and_time(&event, slot.starts_at)?;
    let exhibitor::Model { name, booth_number, .. } = exhibitor;

    let cancelled_for_attendee =
        (attendee_user_id, format!("Your meeting with {name} on {start} has been cancelled."));
    let cancelled_for_publisher = (
        slot.publisher_user_id,
        format!("Your meeting at booth {booth_number} on {start} has been cancelled."),
    );
    let messages = match change {
        MeetingChange::Booked => {
            vec![(slot.publisher_user_id, format!("An attendee booked a meeting with you on {start}."))]
        }
        MeetingChange::CancelledByAttendee => {
            vec![(slot.publisher_user_id, format!("The attendee cancelled your meeting on {start}."))]
        }
        MeetingChange::CancelledByPublisher => vec![cancelled_for_attendee],
        MeetingChange::CancelledByThirdParty => vec![cancelled_for_attendee, cancelled_for_publisher],
    };
    let (kind, title) = match change {
        MeetingChange::Booked => (NoticeKind::MeetingBooked, "Meeting booked"),
        _ => (NoticeKind::MeetingCancelled, "Meeting cancelled"),
    };
    for (user_id, body) in messages {
        let notice = Notice { kind, event_id: event.id, session_id: None, title: title.to_owned(), body };
        enqueue_notice(transaction, user_id, notice).await?;
    }
    Ok(())
}

/// Refreshes the apps of the representatives whose schedules show the name in `registration_id`.
pub async fn announce_attendee_update(
    transaction: &DatabaseTransaction,
    registration_id: Uuid,
) -> Result<(), AppError> {
    let slots =
        meeting_slot::Entity::find().filter(meeting_slot::Column::BookedRegistrationId.eq(registration_id));
    for slot in slots.all(transaction).await? {
        notify_user_changed(transaction, slot.publisher_user_id).await?;
    }
    Ok(())
}
