use askama::Template;
use async_trait::async_trait;
use axum::extract::State;
use axum::response::Response;
use sea_orm::ActiveEnum;

use super::ContentForm;
use super::deletion::{DeletionAlternative, RemovalOptions};
use super::editor::{Editor, redirect_to_list};
use super::session_notice::{describe_recipients, render_change_confirmation};
use crate::back_office::access::VerifiedForm;
use crate::back_office::context::{EventView, PageQuery, RowPath, Shell};
use crate::back_office::display::labels::{Labelled, SelectOption};
use crate::back_office::display::text;
use crate::back_office::form::Form;
use crate::back_office::response::{PageError, PageResult, render_page, render_page_with_status};
use crate::entities::enums::{CpdCategory, SessionStatus, Stream};
use crate::entities::session;
use crate::error::AppError;
use crate::services::content_editing::{self, ContentEntity, ContentInput, SessionInput};
use crate::services::reports::content_lists;
use crate::services::reports::listing::{ListQuery, Page};
use crate::services::{event_time, published_content};
use crate::state::AppState;
use crate::values::date_time::{
    format_time, parse_date, parse_start_time, parse_time, to_end_instant, to_instant,
};

#[derive(Template)]
#[template(path = "back_office/sessions/list.html")]
struct ListPage {
    shell: Shell,
    event: EventView,
    query: ListQuery,
    page: Page<session::Model>,
}

#[derive(Template)]
#[template(path = "back_office/sessions/form.html")]
struct FormPage {
    shell: Shell,
    event: EventView,
    form: Form,
    removal: Option<RemovalOptions>,
    speaker_options: Vec<SelectOption>,
}

pub async fn show_list(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    PageQuery(query): PageQuery<ListQuery>,
) -> PageResult {
    let page = content_lists::search_sessions(&state.db, event.id, &query).await?;
    render_page(ListPage { shell, event, query, page })
}

pub async fn cancel_session(
    State(state): State<AppState>,
    event: EventView,
    RowPath { id }: RowPath,
    _: VerifiedForm,
) -> PageResult {
    content_editing::cancel_session(&state.db, event.id, id, state.clock.now()).await?;
    redirect_to_list::<SessionInput>(&event, "cancelled")
}

fn group_by_day<'a>(event: &EventView, sessions: &'a [session::Model]) -> Vec<&'a [session::Model]> {
    let get_day = |session: &session::Model| event.format_day(&session.starts_at).ok();
    sessions.chunk_by(|left, right| get_day(left) == get_day(right)).collect()
}

#[async_trait]
impl ContentForm for SessionInput {
    const LIST_PATH: &str = "/sessions";

    fn create_blank_form(event: &EventView) -> Form {
        Form::default()
            .with_value("startsAt", event.start_date)
            .with_value("stream", Stream::General.to_value())
            .with_value("cpdHours", 0)
            .with_value("status", SessionStatus::Scheduled.to_value())
    }

    fn into_form(self, event: &EventView) -> Result<Form, AppError> {
        let local_start = event_time::to_event_time(event, self.starts_at)?;
        let local_end = event_time::to_event_time(event, self.ends_at)?;
        let time_zone = event_time::get_time_zone(event)?;
        let implied_end =
            to_end_instant(local_start.date(), local_start, local_end.time().into(), &time_zone);
        // An imported session can span several days, which the end time alone cannot express.
        let end_date = (implied_end != Ok(local_end)).then_some(local_end.date());
        Ok(Form::default()
            .with_value("title", self.title)
            .with_value("description", self.description)
            .with_value("stream", self.stream.to_value())
            .with_value("startsAt", local_start.date())
            .with_value("startTime", format_time(local_start.time()))
            .with_value("endTime", format_time(local_end.time()))
            .with_values("endsAt", end_date)
            .with_value("room", self.room)
            .with_values("capacity", self.capacity)
            .with_value("cpdHours", self.cpd_hours)
            .with_values("cpdCategory", self.cpd_category.map(ActiveEnum::into_value))
            .with_values("speakerIds", self.speaker_ids)
            .with_value("status", self.status.to_value()))
    }

    fn read_input(form: &Form, event: &EventView) -> Result<Self, AppError> {
        let time_zone = event_time::get_time_zone(event)?;
        // The date inputs are named after the instants, so that they show the errors of `check_fields`.
        let date = form.parse_field("startsAt", parse_date)?;
        let starts_at =
            form.parse_field("startTime", |time| to_instant(date, parse_start_time(time)?, &time_zone))?;
        let end_date = form.read_optional("endsAt", |form, name| form.parse_field(name, parse_date))?;
        let parse_end = |time: &str| match end_date {
            Some(end_date) => to_instant(end_date, parse_time(time)?, &time_zone),
            None => to_end_instant(date, starts_at, parse_time(time)?, &time_zone),
        };
        Ok(Self {
            title: form.read_text("title")?,
            description: form.read_text("description")?,
            stream: form.read_choice("stream")?,
            starts_at,
            ends_at: form.parse_field("endTime", parse_end)?,
            room: form.read_text("room")?,
            capacity: form.read_optional("capacity", Form::read_integer)?,
            cpd_hours: form.read_decimal("cpdHours")?,
            cpd_category: form.read_optional("cpdCategory", Form::read_choice)?,
            speaker_ids: form.read_ids("speakerIds")?,
            status: form.read_choice("status")?,
        })
    }

    async fn render_form(state: &AppState, editor: Editor, removal: Option<RemovalOptions>) -> PageResult {
        let Editor { shell, event, form } = editor;
        let speakers = published_content::list_speakers(&state.db, event.id).await?;
        let speaker_options =
            speakers.into_iter().map(|speaker| SelectOption::new(speaker.id, speaker.name)).collect();
        render_page_with_status(form.status, FormPage { shell, event, form, removal, speaker_options })
    }

    async fn render_confirmation(
        &self,
        state: &AppState,
        editor: &Editor,
        stored: &session::Model,
    ) -> Result<Option<Response>, PageError> {
        let edited =
            self.clone().into_model(session::Entity::get_identity(stored), &editor.event, Some(stored));
        render_change_confirmation(state, editor, stored, &edited).await
    }

    async fn describe_removal(
        state: &AppState,
        event: &EventView,
        stored: &session::Model,
    ) -> Result<RemovalOptions, AppError> {
        let row_name = stored.title.clone();
        let deletion_effect = "It leaves the program and every schedule.".to_owned();
        if stored.status == SessionStatus::Cancelled {
            return Ok(RemovalOptions { row_name, deletion_effect, alternative: None });
        }
        let recipients = describe_recipients(state, event, stored).await?;
        let effect = format!("It stays in the program as “Cancelled” and earns no CPD hours. {recipients}");
        Ok(RemovalOptions {
            row_name,
            deletion_effect: format!("{deletion_effect} {recipients}"),
            alternative: Some(DeletionAlternative { verb: "cancel", effect }),
        })
    }

    async fn delete_row(state: &AppState, stored: &session::Model) -> Result<(), AppError> {
        content_editing::delete_session(&state.db, stored.event_id, stored.id, state.clock.now()).await
    }
}
