use askama::Template;
use async_trait::async_trait;
use axum::extract::State;
use sea_orm::ActiveEnum;

use super::ContentForm;
use super::deletion::RemovalOptions;
use super::editor::{Editor, IMAGE_KEY_FIELD};
use super::exhibitors::list_exhibitor_options;
use crate::back_office::context::{EventView, PageQuery, Shell};
use crate::back_office::display::labels::{Labelled, SelectOption};
use crate::back_office::form::Form;
use crate::back_office::response::{PageResult, render_page, render_page_with_status};
use crate::entities::enums::SponsorTier;
use crate::entities::{exhibitor, sponsor};
use crate::error::AppError;
use crate::services::content_editing::{self, SponsorInput};
use crate::services::images::ImageKind;
use crate::services::reports::content_lists;
use crate::services::reports::listing::{ListQuery, Page};
use crate::state::AppState;

#[derive(Template)]
#[template(path = "back_office/sponsors/list.html")]
struct ListPage {
    shell: Shell,
    event: EventView,
    query: ListQuery,
    page: Page<(sponsor::Model, Option<exhibitor::Model>)>,
}

#[derive(Template)]
#[template(path = "back_office/sponsors/form.html")]
struct FormPage {
    shell: Shell,
    event: EventView,
    form: Form,
    removal: Option<RemovalOptions>,
    exhibitor_options: Vec<SelectOption>,
}

pub async fn show_list(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    PageQuery(query): PageQuery<ListQuery>,
) -> PageResult {
    let page = content_lists::search_sponsors(&state.db, event.id, &query).await?;
    render_page(ListPage { shell, event, query, page })
}

#[async_trait]
impl ContentForm for SponsorInput {
    const LIST_PATH: &str = "/sponsors";
    const IMAGE_KIND: Option<ImageKind> = Some(ImageKind::Logo);

    fn into_form(self, _: &EventView) -> Result<Form, AppError> {
        Ok(Form::default()
            .with_value("name", self.name)
            .with_value("tier", self.tier.to_value())
            .with_value("blurb", self.blurb)
            .with_values("exhibitorId", self.exhibitor_id)
            .with_values(IMAGE_KEY_FIELD, self.logo_key))
    }

    fn read_input(form: &Form, _: &EventView) -> Result<Self, AppError> {
        Ok(Self {
            name: form.read_text("name")?,
            tier: form.read_choice("tier")?,
            blurb: form.read_text("blurb")?,
            exhibitor_id: form.read_optional("exhibitorId", Form::read_id)?,
            logo_key: form.read_optional(IMAGE_KEY_FIELD, Form::read_text)?,
        })
    }

    async fn render_form(state: &AppState, editor: Editor, removal: Option<RemovalOptions>) -> PageResult {
        let Editor { shell, event, form } = editor;
        let exhibitor_options = list_exhibitor_options(state, &event).await?;
        render_page_with_status(form.status, FormPage { shell, event, form, removal, exhibitor_options })
    }

    async fn describe_removal(
        _: &AppState,
        _: &EventView,
        stored: &sponsor::Model,
    ) -> Result<RemovalOptions, AppError> {
        let deletion_effect = "It leaves the app's sponsor list. If it exhibits, its booth stays.".to_owned();
        Ok(RemovalOptions { row_name: stored.name.clone(), deletion_effect, alternative: None })
    }

    async fn delete_row(state: &AppState, stored: &sponsor::Model) -> Result<(), AppError> {
        content_editing::delete_sponsor(&state.db, stored.event_id, stored.id, state.clock.now()).await
    }
}
