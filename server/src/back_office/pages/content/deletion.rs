//! Deleting a content row of any kind.

use askama::Template;
use axum::extract::State;
use axum::http::StatusCode;

use super::ContentForm;
use super::editor::redirect_to_list;
use crate::back_office::access::VerifiedForm;
use crate::back_office::context::{EventView, RowPath, Shell};
use crate::back_office::response::{PageResult, render_page_with_status};
use crate::error::AppError;
use crate::services::content_editing::{ContentEntity, get_content};
use crate::state::AppState;

/// What the organiser is told before removing a row.
pub struct RemovalOptions {
    pub row_name: String,
    pub deletion_effect: String,
    pub alternative: Option<DeletionAlternative>,
}

/// A way to take a row out of the show that keeps its records.
pub struct DeletionAlternative {
    /// The last segment of the action's path, and the verb of its button.
    pub verb: &'static str,
    pub effect: String,
}

#[derive(Template)]
#[template(path = "back_office/content/rejected_deletion.html")]
struct RejectedDeletionPage {
    shell: Shell,
    event: EventView,
    noun: &'static str,
    row_url: String,
    reason: String,
    removal: RemovalOptions,
}

pub async fn delete_row<I: ContentForm>(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    RowPath { id }: RowPath,
    _: VerifiedForm,
) -> PageResult {
    let stored = get_content::<I::Entity>(&state.db, event.id, id).await?;
    match I::delete_row(&state, &stored).await {
        Ok(()) => redirect_to_list::<I>(&event, "deleted"),
        Err(AppError::Unprocessable { message: reason, .. }) => {
            let removal = I::describe_removal(&state, &event, &stored).await?;
            let row_url = event.get_url(format!("{}/{id}", I::LIST_PATH));
            let page = RejectedDeletionPage { shell, event, noun: I::Entity::NOUN, row_url, reason, removal };
            render_page_with_status(StatusCode::UNPROCESSABLE_ENTITY, page)
        }
        Err(error) => Err(error.into()),
    }
}
