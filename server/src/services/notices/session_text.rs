//! The wording of notices about sessions. Times are in the event's time zone.

use uuid::Uuid;

use super::session_change::SessionChange;
use super::session_change::SessionState::{Cancelled, Scheduled};
use super::time_text::{format_day_and_time, format_time};
use super::{Notice, NoticeKind};
use crate::entities::event;
use crate::error::AppError;

/// Keeps a summary within the 4 KB that APNs and FCM accept.
const MAX_LISTED_CHANGES: usize = 5;
pub const SUMMARY_WITHOUT_DETAILS: &str = "Check your schedule before you head to your next session.";

pub fn create_session_notice(event_id: Uuid, change: &SessionChange, description: &str) -> Notice {
    let (kind, title) = match (&change.before, &change.after) {
        (_, Cancelled) => (NoticeKind::SessionCancelled, "Session cancelled"),
        (Cancelled, _) => (NoticeKind::SessionReinstated, "Session back on"),
        _ => (NoticeKind::SessionMoved, "Session moved"),
    };
    let session_id = (!change.is_deleted).then_some(change.session_id);
    Notice { kind, event_id, session_id, title: title.to_owned(), body: description.to_owned() }
}

pub fn create_summary_notice(event_id: Uuid, descriptions: Vec<&str>) -> Notice {
    let (listed, omitted) = descriptions.split_at(descriptions.len().min(MAX_LISTED_CHANGES));
    let mut body = listed.join("\n");
    if !omitted.is_empty() {
        body += &format!("\nSee My Schedule for {} more.", omitted.len());
    }
    let title = format!("{} of your sessions have changed", descriptions.len());
    Notice { kind: NoticeKind::ScheduleChanged, event_id, session_id: None, title, body }
}

pub fn describe_change(event: &event::Model, change: &SessionChange) -> Result<String, AppError> {
    let title = &change.title;
    Ok(match (&change.before, &change.after) {
        (before, Scheduled { starts_at, ends_at, room }) => {
            let verb = if *before == Cancelled { "is going ahead" } else { "is now" };
            let start = format_day_and_time(event, *starts_at)?;
            let end = format_time(event, *ends_at)?;
            let location = if room.is_empty() { String::new() } else { format!(", in {room}") };
            format!("“{title}” {verb} on {start} to {end}{location}.")
        }
        (Scheduled { starts_at, .. }, Cancelled) => {
            let start = format_day_and_time(event, *starts_at)?;
            format!("“{title}” ({start}) has been cancelled.")
        }
        (Cancelled, Cancelled) => format!("“{title}” has been cancelled."),
    })
}
