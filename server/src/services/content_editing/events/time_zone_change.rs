//! Sessions are stored as instants, so a new time zone alone would shift every time in the program.

use jiff::tz::TimeZone;

use crate::entities::session;
use crate::error::AppError;
use crate::services::content_change::ContentChange;
use crate::services::content_editing::{RowEdit, SessionInput, list_content, save_rows};
use crate::services::event_time::get_time_zone;
use crate::values::date_time::{to_instant, to_local_time};

/// Moves each session to the same local time in `new_timezone`.
pub async fn keep_local_session_times(
    change: &mut ContentChange<'_>,
    new_timezone: &str,
) -> Result<(), AppError> {
    let old_zone = get_time_zone(&change.event)?;
    let new_zone = TimeZone::get(new_timezone).map_err(AppError::internal)?;
    let mut edits = Vec::new();
    for session in list_content::<session::Entity>(change.transaction, change.event.id).await? {
        let convert_instant = |instant| {
            let local = to_local_time(instant, &old_zone);
            to_instant(local.date(), local.time().into(), &new_zone).map_err(|message| {
                AppError::invalid_field("city", format!("Move “{}” first. {message}", session.title))
            })
        };
        let (starts_at, ends_at) = (convert_instant(session.starts_at)?, convert_instant(session.ends_at)?);
        edits.push(RowEdit::<SessionInput>::from_stored(session::Model { starts_at, ends_at, ..session }));
    }
    save_rows(change, edits).await
}
