//! The wording of notices about sessions. Times are in the event's time zone.

use time::OffsetDateTime;

use super::program_changes::SessionChange;
use super::program_changes::SessionState::{Cancelled, Scheduled};
use super::time_text::{format_day_and_time, format_time};
use super::{Notice, NoticeKind};
use crate::entities::event;
use crate::error::AppError;

/// Keeps a summary within the 4 KB that APNs and FCM accept.
const MAX_LISTED_CHANGES: usize = 5;

pub fn create_session_notice(event: &event::Model, change: &SessionChange) -> Result<Notice, AppError> {
    let (kind, title) = match (&change.before, &change.after) {
        (_, Cancelled) => (NoticeKind::SessionCancelled, "Session cancelled"),
        (Cancelled, _) => (NoticeKind::SessionReinstated, "Session back on"),
        _ => (NoticeKind::SessionMoved, "Session moved"),
    };
    Ok(Notice {
        kind,
        event_id: event.id,
        session_id: (!change.is_deleted).then_some(change.session_id),
        title: title.to_owned(),
        body: describe_change(event, change)?,
    })
}

/// Lists the earliest sessions, one per line.
pub fn create_summary_notice(
    event: &event::Model,
    mut changes: Vec<&SessionChange>,
) -> Result<Notice, AppError> {
    changes.sort_by_key(|change| get_earliest_start(change));
    let listed_changes = changes.iter().take(MAX_LISTED_CHANGES);
    let mut lines =
        listed_changes.map(|change| describe_change(event, change)).collect::<Result<Vec<_>, _>>()?;
    if changes.len() > MAX_LISTED_CHANGES {
        lines.push(format!("See My Schedule for {} more.", changes.len() - MAX_LISTED_CHANGES));
    }
    Ok(Notice {
        kind: NoticeKind::ScheduleChanged,
        event_id: event.id,
        session_id: None,
        title: format!("{} of your sessions have changed", changes.len()),
        body: lines.join("\n"),
    })
}

fn get_earliest_start(change: &SessionChange) -> Option<OffsetDateTime> {
    let start_times = [&change.before, &change.after].into_iter().filter_map(|state| match state {
        Scheduled { starts_at, .. } => Some(*starts_at),
        Cancelled => None,
    });
    start_times.min()
}

fn describe_change(event: &event::Model, change: &SessionChange) -> Result<String, AppError> {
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
