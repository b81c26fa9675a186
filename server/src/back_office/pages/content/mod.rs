//! Sessions, speakers, exhibitors and sponsors. `editor` and `deletion` handle the forms of all four.

pub mod deletion;
pub mod editor;
pub mod exhibitors;
mod session_notice;
pub mod sessions;
pub mod speakers;
pub mod sponsors;

use async_trait::async_trait;
use axum::response::Response;
use deletion::RemovalOptions;
use editor::Editor;
pub use exhibitors::list_exhibitor_options;

use crate::back_office::context::EventView;
use crate::back_office::form::Form;
use crate::back_office::response::{PageError, PageResult};
use crate::error::AppError;
use crate::services::content_editing::{ContentInput, ModelOf};
use crate::services::images::ImageKind;
use crate::state::AppState;

/// Converts between a content row's input and its form.
#[async_trait]
pub trait ContentForm: ContentInput + 'static {
    /// The path of the list page, below the event's path.
    const LIST_PATH: &str;
    /// `Some` for a form with an image input. `read_input` finds the stored image in `IMAGE_KEY_FIELD`.
    const IMAGE_KIND: Option<ImageKind> = None;

    fn create_blank_form(_event: &EventView) -> Form {
        Form::default()
    }

    fn into_form(self, event: &EventView) -> Result<Form, AppError>;

    fn read_input(form: &Form, event: &EventView) -> Result<Self, AppError>;

    async fn render_form(state: &AppState, editor: Editor, removal: Option<RemovalOptions>) -> PageResult;

    /// Returns a page that the organiser must confirm before this valid input replaces `stored`.
    async fn render_confirmation(
        &self,
        _state: &AppState,
        _editor: &Editor,
        _stored: &ModelOf<Self>,
    ) -> Result<Option<Response>, PageError> {
        Ok(None)
    }

    async fn describe_removal(
        state: &AppState,
        event: &EventView,
        stored: &ModelOf<Self>,
    ) -> Result<RemovalOptions, AppError>;

    async fn delete_row(state: &AppState, stored: &ModelOf<Self>) -> Result<(), AppError>;
}
