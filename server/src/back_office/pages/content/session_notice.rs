//! Telling the organiser how many people a session change will notify.

use askama::Template;
use axum::response::Response;

use super::editor::Editor;
use crate::back_office::context::{EventView, Shell};
use crate::back_office::display::text::format_recipient_count;
use crate::back_office::form::Form;
use crate::back_office::response::{PageError, render_page};
use crate::entities::enums::SessionStatus;
use crate::entities::session;
use crate::error::AppError;
use crate::services::notices::{self, session_change};
use crate::state::AppState;

#[derive(Template)]
#[template(path = "back_office/sessions/confirm_change.html")]
struct ConfirmChangePage<'a> {
    shell: &'a Shell,
    event: &'a EventView,
    form: &'a Form,
    heading: &'static str,
    before: &'a session::Model,
    after: &'a session::Model,
    recipients: String,
}

pub async fn describe_recipients(
    state: &AppState,
    event: &EventView,
    session: &session::Model,
) -> Result<String, AppError> {
    notices::count_session_recipients(&state.db, event, session, state.clock.now())
        .await
        .map(format_recipient_count)
}

/// Returns `None` for a draft event, and for an edit that sends no notice.
pub async fn render_change_confirmation(
    state: &AppState,
    Editor { shell, event, form }: &Editor,
    before: &session::Model,
    after: &session::Model,
) -> Result<Option<Response>, PageError> {
    if !event.is_published
        || session_change::detect_session_change(before, Some(after), state.clock.now()).is_none()
    {
        return Ok(None);
    }
    let heading = match (before.status, after.status) {
        (_, SessionStatus::Cancelled) => "Cancel this session?",
        (SessionStatus::Cancelled, _) => "Put this session back on?",
        _ => "Move this session?",
    };
    // A notice is sent if either version is still to come.
    let later_version = std::cmp::max_by_key(before, after, |session| session.ends_at);
    let recipients = describe_recipients(state, event, later_version).await?;
    render_page(ConfirmChangePage { shell, event, form, heading, before, after, recipients }).map(Some)
}
