//! Tells the two parties of a meeting that it was booked or cancelled.

use sea_orm::{DatabaseTransaction, EntityTrait};
use time::OffsetDateTime;
use time::format_description::BorrowedFormatItem;
use time::macros::format_description;
use uuid::Uuid;

use crate::entities::{event, exhibitor, meeting_slot};
use crate::error::AppError;
use crate::gateways::change_notifications::notify_user_changed;
use crate::services::event_time;
use crate::services::notices::{Notice, NoticeKind, enqueue_notice};

const START_TIME_FORMAT: &[BorrowedFormatItem] = format_description!(
    "[weekday repr:short] [day padding:none] [month repr:long], [hour repr:12 padding:none]:[minute] [period case:lower]"
);

#[derive(Clone, Copy)]
pub enum MeetingChange {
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
    let local_start = event_time::to_event_time(&event, slot.starts_at)?;
    let start = local_start.format(START_TIME_FORMAT).map_err(AppError::internal)?;
    let exhibitor::Model { name, booth_number, .. } = exhibitor;

    let cancelled_for_attendee =
        (attendee_user_id, format!("Your meeting with {name} on {start} has been cancelled."));
    let cancelled_for_publisher = (
        slot.publisher_user_id,
        format!("Your meeting at booth {booth_number} on {start} has been cancelled."),
    );
    let messages = match change {
        MeetingChange::CancelledByAttendee => {
            vec![(slot.publisher_user_id, format!("The attendee cancelled your meeting on {start}."))]
        }
        MeetingChange::CancelledByPublisher => vec![cancelled_for_attendee],
        MeetingChange::CancelledByThirdParty => vec![cancelled_for_attendee, cancelled_for_publisher],
    };
    let (kind, title) = (NoticeKind::MeetingCancelled, "Meeting cancelled");
    for (user_id, body) in messages {
        let notice = Notice { kind, event_id: event.id, session_id: None, title: title.to_owned(), body };
        enqueue_notice(transaction, user_id, notice).await?;
    }
    Ok(())
}
