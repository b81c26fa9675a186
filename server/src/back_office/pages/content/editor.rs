//! Creating and editing a content row of any kind.

use axum::extract::State;
use heck::ToTitleCase;

use super::ContentForm;
use crate::back_office::access::VerifiedForm;
use crate::back_office::context::{EventView, RowPath, Shell};
use crate::back_office::flash::redirect_with_success;
use crate::back_office::form::{Form, VERSION_FIELD};
use crate::back_office::response::PageResult;
use crate::error::AppError;
use crate::services::content_editing::{ContentEntity, ModelOf, create_content, get_content, update_content};
use crate::services::images::{self, ImageKind};
use crate::state::AppState;

pub const IMAGE_KEY_FIELD: &str = "imageKey";

pub struct Editor {
    pub shell: Shell,
    pub event: EventView,
    pub form: Form,
}

pub async fn show_new_form<I: ContentForm>(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
) -> PageResult {
    I::render_form(&state, Editor { form: I::create_blank_form(&event), shell, event }, None).await
}

pub async fn create_row<I: ContentForm>(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    VerifiedForm(mut form): VerifiedForm,
) -> PageResult {
    let outcome = match read_submission::<I>(&state, &event, &mut form, None).await {
        Ok(input) => create_content(&state.db, event.id, input, state.clock.now()).await,
        Err(error) => Err(error),
    };
    match outcome {
        Ok(_) => redirect_to_list::<I>(&event, "added"),
        Err(error) => {
            I::render_form(&state, Editor { shell, event, form: form.with_error(error) }, None).await
        }
    }
}

pub async fn show_edit_form<I: ContentForm>(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    RowPath { id }: RowPath,
) -> PageResult {
    let stored = get_content::<I::Entity>(&state.db, event.id, id).await?;
    let form =
        I::from(stored.clone()).into_form(&event)?.with_value(VERSION_FIELD, get_version::<I>(&stored));
    render_edit_form::<I>(&state, Editor { shell, event, form }, &stored).await
}

pub async fn update_row<I: ContentForm>(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    RowPath { id }: RowPath,
    VerifiedForm(form): VerifiedForm,
) -> PageResult {
    let stored = get_content::<I::Entity>(&state.db, event.id, id).await?;
    let mut editor = Editor { shell, event, form };
    if editor.form.has_field("keepEditing") {
        return render_edit_form::<I>(&state, editor, &stored).await;
    }

    let outcome = match read_submission::<I>(&state, &editor.event, &mut editor.form, Some(&stored)).await {
        Ok(input) => {
            if editor.form.get_expected_version() == get_version::<I>(&stored)
                && !editor.form.has_field("confirmed")
                && let Some(confirmation) = input.render_confirmation(&state, &editor, &stored).await?
            {
                return Ok(confirmation);
            }
            save_input(&state, &editor, &stored, input).await
        }
        Err(error) => Err(error),
    };
    let Err(error) = outcome else {
        return redirect_to_list::<I>(&editor.event, "saved");
    };
    editor.form = editor.form.with_edit_error(error, get_version::<I>(&stored));
    render_edit_form::<I>(&state, editor, &stored).await
}

/// The message is the row's noun followed by `participle`, such as "Session saved."
pub fn redirect_to_list<I: ContentForm>(event: &EventView, participle: &str) -> PageResult {
    let message = format!("{} {participle}.", I::Entity::NOUN.to_title_case());
    Ok(redirect_with_success(&event.get_url(I::LIST_PATH), &message))
}

fn get_version<I: ContentForm>(stored: &ModelOf<I>) -> String {
    I::Entity::get_identity(stored).revision.to_string()
}

async fn render_edit_form<I: ContentForm>(
    state: &AppState,
    editor: Editor,
    stored: &ModelOf<I>,
) -> PageResult {
    let removal = I::describe_removal(state, &editor.event, stored).await?;
    I::render_form(state, editor, Some(removal)).await
}

async fn save_input<I: ContentForm>(
    state: &AppState,
    editor: &Editor,
    stored: &ModelOf<I>,
    input: I,
) -> Result<(), AppError> {
    let id = I::Entity::get_identity(stored).id;
    let expected_revision = editor.form.get_expected_version().parse();
    let expected_revision =
        expected_revision.map_err(|_| AppError::invalid_field(VERSION_FIELD, "Reload this page"))?;
    update_content(&state.db, editor.event.id, id, expected_revision, input, state.clock.now()).await?;
    Ok(())
}

async fn read_submission<I: ContentForm>(
    state: &AppState,
    event: &EventView,
    form: &mut Form,
    stored: Option<&ModelOf<I>>,
) -> Result<I, AppError> {
    if let Some(kind) = I::IMAGE_KIND {
        store_uploaded_image(state, kind, form).await?;
    }
    let input = I::read_input(form, event)?;
    input.check_fields(event, stored)?;
    Ok(input)
}

/// Runs before validation, because a browser cannot refill the file input of a rejected form.
async fn store_uploaded_image(state: &AppState, kind: ImageKind, form: &mut Form) -> Result<(), AppError> {
    if let Some(file) = form.file.take() {
        let key =
            images::store_image(&*state.storage, kind, file.content).await.map_err(|error| match error {
                AppError::Unprocessable { message, .. } | AppError::PayloadTooLarge(message) => {
                    AppError::invalid_field("image", message)
                }
                error => error,
            })?;
        form.set_value(IMAGE_KEY_FIELD, key);
    } else if form.has_field("removeImage") {
        form.set_value(IMAGE_KEY_FIELD, "");
    } else if let Some(key) = form.read_optional(IMAGE_KEY_FIELD, Form::read_text)?
        && !images::has_image(&*state.storage, &key).await?
    {
        return Err(AppError::invalid_field("image", "This image is missing. Upload it again, or remove it"));
    }
    Ok(())
}
