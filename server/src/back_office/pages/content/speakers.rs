use askama::Template;
use async_trait::async_trait;
use axum::extract::State;

use super::ContentForm;
use super::deletion::RemovalOptions;
use super::editor::{Editor, IMAGE_KEY_FIELD};
use crate::back_office::context::{EventView, PageQuery, Shell};
use crate::back_office::form::Form;
use crate::back_office::response::{PageResult, render_page, render_page_with_status};
use crate::entities::speaker;
use crate::error::AppError;
use crate::services::content_editing::{self, SpeakerInput};
use crate::services::images::ImageKind;
use crate::services::reports::content_lists;
use crate::services::reports::listing::{ListQuery, Page};
use crate::state::AppState;
use crate::values::spreadsheet_text::{join_list, split_list};

#[derive(Template)]
#[template(path = "back_office/speakers/list.html")]
struct ListPage {
    shell: Shell,
    event: EventView,
    query: ListQuery,
    page: Page<speaker::Model>,
}

#[derive(Template)]
#[template(path = "back_office/speakers/form.html")]
struct FormPage {
    shell: Shell,
    event: EventView,
    form: Form,
    removal: Option<RemovalOptions>,
}

pub async fn show_list(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    PageQuery(query): PageQuery<ListQuery>,
) -> PageResult {
    let page = content_lists::search_speakers(&state.db, event.id, &query).await?;
    render_page(ListPage { shell, event, query, page })
}

#[async_trait]
impl ContentForm for SpeakerInput {
    const LIST_PATH: &str = "/speakers";
    const IMAGE_KIND: Option<ImageKind> = Some(ImageKind::Photo);

    fn into_form(self, _: &EventView) -> Result<Form, AppError> {
        Ok(Form::default()
            .with_value("name", self.name)
            .with_value("title", self.title)
            .with_value("bio", self.bio)
            .with_value("expertise", join_list(&self.expertise))
            .with_values(IMAGE_KEY_FIELD, self.photo_key))
    }

    fn read_input(form: &Form, _: &EventView) -> Result<Self, AppError> {
        Ok(Self {
            name: form.read_text("name")?,
            title: form.read_text("title")?,
            bio: form.read_text("bio")?,
            expertise: split_list(&form.read_text("expertise")?),
            photo_key: form.read_optional(IMAGE_KEY_FIELD, Form::read_text)?,
        })
    }

    async fn render_form(_: &AppState, editor: Editor, removal: Option<RemovalOptions>) -> PageResult {
        let Editor { shell, event, form } = editor;
        render_page_with_status(form.status, FormPage { shell, event, form, removal })
    }

    async fn describe_removal(
        _: &AppState,
        _: &EventView,
        stored: &speaker::Model,
    ) -> Result<RemovalOptions, AppError> {
        let deletion_effect = "Their sessions stay in the program without them.".to_owned();
        Ok(RemovalOptions { row_name: stored.name.clone(), deletion_effect, alternative: None })
    }

    async fn delete_row(state: &AppState, stored: &speaker::Model) -> Result<(), AppError> {
        content_editing::delete_speaker(&state.db, stored.event_id, stored.id, state.clock.now()).await
    }
}
