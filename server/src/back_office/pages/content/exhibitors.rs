use askama::Template;
use async_trait::async_trait;
use axum::extract::State;
use sea_orm::ActiveEnum;

use super::ContentForm;
use super::deletion::{DeletionAlternative, RemovalOptions};
use super::editor::{Editor, IMAGE_KEY_FIELD, redirect_to_list};
use crate::back_office::access::VerifiedForm;
use crate::back_office::context::{EventView, PageQuery, RowPath, Shell};
use crate::back_office::display::labels::{Labelled, SelectOption};
use crate::back_office::form::Form;
use crate::back_office::response::{PageResult, render_page, render_page_with_status};
use crate::entities::enums::{BoothSize, ExhibitorStatus};
use crate::entities::exhibitor;
use crate::error::AppError;
use crate::services::content_editing::{self, ExhibitorInput};
use crate::services::images::ImageKind;
use crate::services::reports::content_lists;
use crate::services::reports::listing::{ListQuery, Page};
use crate::state::AppState;
use crate::values::spreadsheet_text::{join_list, split_list};

#[derive(Template)]
#[template(path = "back_office/exhibitors/list.html")]
struct ListPage {
    shell: Shell,
    event: EventView,
    query: ListQuery,
    page: Page<exhibitor::Model>,
}

#[derive(Template)]
#[template(path = "back_office/exhibitors/form.html")]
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
    let page = content_lists::search_exhibitors(&state.db, event.id, &query).await?;
    render_page(ListPage { shell, event, query, page })
}

pub async fn withdraw_exhibitor(
    State(state): State<AppState>,
    event: EventView,
    RowPath { id }: RowPath,
    _: VerifiedForm,
) -> PageResult {
    content_editing::withdraw_exhibitor(&state.db, event.id, id, state.clock.now()).await?;
    redirect_to_list::<ExhibitorInput>(&event, "withdrawn")
}

pub async fn list_exhibitor_options(
    state: &AppState,
    event: &EventView,
) -> Result<Vec<SelectOption>, AppError> {
    let mut exhibitors = content_editing::list_content::<exhibitor::Entity>(&state.db, event.id).await?;
    exhibitors.sort_by_cached_key(|exhibitor| exhibitor.name.to_lowercase());
    let create_option = |exhibitor: &exhibitor::Model| {
        let detail =
            if exhibitor.status == ExhibitorStatus::Active { &exhibitor.booth_number } else { "withdrawn" };
        SelectOption::new(exhibitor.id, format!("{} ({detail})", exhibitor.name))
    };
    Ok(exhibitors.iter().map(create_option).collect())
}

#[async_trait]
impl ContentForm for ExhibitorInput {
    const LIST_PATH: &str = "/exhibitors";
    const IMAGE_KIND: Option<ImageKind> = Some(ImageKind::Logo);

    fn create_blank_form(_: &EventView) -> Form {
        Form::default().with_value("status", ExhibitorStatus::Active.to_value())
    }

    fn into_form(self, _: &EventView) -> Result<Form, AppError> {
        Ok(Form::default()
            .with_value("name", self.name)
            .with_value("description", self.description)
            .with_value("categories", join_list(&self.categories))
            .with_value("products", self.products.join("\n"))
            .with_value("boothNumber", self.booth_number)
            .with_value("boothSize", self.booth_size.to_value())
            .with_value("status", self.status.to_value())
            .with_values(IMAGE_KEY_FIELD, self.logo_key))
    }

    fn read_input(form: &Form, _: &EventView) -> Result<Self, AppError> {
        Ok(Self {
            name: form.read_text("name")?,
            description: form.read_text("description")?,
            categories: split_list(&form.read_text("categories")?),
            products: split_list(&form.read_text("products")?),
            booth_number: form.read_text("boothNumber")?,
            booth_size: form.read_choice("boothSize")?,
            status: form.read_choice("status")?,
            logo_key: form.read_optional(IMAGE_KEY_FIELD, Form::read_text)?,
        })
    }

    async fn render_form(_: &AppState, editor: Editor, removal: Option<RemovalOptions>) -> PageResult {
        let Editor { shell, event, form } = editor;
        render_page_with_status(form.status, FormPage { shell, event, form, removal })
    }

    async fn describe_removal(
        _: &AppState,
        _: &EventView,
        stored: &exhibitor::Model,
    ) -> Result<RemovalOptions, AppError> {
        let effect = "Attendees no longer see it, its meetings are cancelled and its votes stop counting. Its staff keep their leads.";
        let withdrawal = DeletionAlternative { verb: "withdraw", effect: effect.to_owned() };
        Ok(RemovalOptions {
            row_name: stored.name.clone(),
            deletion_effect: "Its staff lose their role, and its meeting times are removed.".to_owned(),
            alternative: (stored.status == ExhibitorStatus::Active).then_some(withdrawal),
        })
    }

    async fn delete_row(state: &AppState, stored: &exhibitor::Model) -> Result<(), AppError> {
        content_editing::delete_exhibitor(&state.db, stored.event_id, stored.id, state.clock.now()).await
    }
}
