use async_trait::async_trait;
use jiff::tz::TimeZone;
use sea_orm::{ActiveEnum, DatabaseTransaction};
use time::macros::time;
use time::{Duration, OffsetDateTime};
use uuid::Uuid;
use validator::Validate;

use super::session_times::{format_session_times, read_session_times};
use crate::entities::enums::{CpdCategory, SessionStatus, Stream};
use crate::entities::{event, session, speaker};
use crate::error::AppError;
use crate::import::cell::{Cell, ParseResult};
use crate::import::content::{ContentSheet, EXTERNAL_ID};
use crate::import::image_files::ImportedImages;
use crate::import::matching::MatchKey;
use crate::import::name_index::NameIndex;
use crate::import::report::ImportReport;
use crate::import::row::Row;
use crate::import::table::Column;
use crate::services::content_change::ContentChange;
use crate::services::content_editing::{RowEdit, SessionInput, SpeakerInput, list_content, save_rows};
use crate::services::event_time::get_time_zone;
use crate::values::date_time::{format_long_date, format_time, to_instant, to_local_time};
use crate::values::spreadsheet_text::join_list;

const MAX_SPEAKERS_PER_SESSION: usize = 100;

pub struct SessionSheet {
    time_zone: TimeZone,
    /// A valid start for a row whose own is invalid, so that its other columns are still checked.
    fallback_start: OffsetDateTime,
    speakers: NameIndex,
    new_speakers: Vec<RowEdit<SpeakerInput>>,
}

#[async_trait]
impl ContentSheet for SessionSheet {
    type Input = SessionInput;

    const COLUMNS: &[Column] = &[
        Column::optional(EXTERNAL_ID),
        Column::required("title"),
        Column::required("date"),
        Column::required("start_time"),
        Column::required("end_time"),
        Column::optional("room"),
        Column::optional("stream"),
        Column::optional("description"),
        Column::optional("cpd_hours"),
        Column::optional("cpd_category"),
        Column::optional("speakers"),
        Column::optional("capacity"),
        Column::optional("status"),
    ];

    async fn load_for_event(
        transaction: &DatabaseTransaction,
        event: &event::Model,
    ) -> Result<Self, AppError> {
        let mut speakers = NameIndex::default();
        for speaker in list_content::<speaker::Entity>(transaction, event.id).await? {
            speakers.add_row(speaker.id, speaker.external_id, speaker.name);
        }
        let time_zone = get_time_zone(event)?;
        let fallback_start =
            to_instant(event.start_date, time!(12:00).into(), &time_zone).map_err(AppError::internal)?;
        Ok(Self { time_zone, fallback_start, speakers, new_speakers: Vec::new() })
    }

    fn read_key(&self, row: &mut Row) -> MatchKey {
        let starts_at = read_session_times(row, &self.time_zone)
            .map(|(starts_at, _)| to_local_time(starts_at, &self.time_zone));
        MatchKey::new(&row.get_text("title"), Some(&row.get_text("room")), starts_at)
    }

    fn get_stored_key(&self, session: &session::Model) -> MatchKey {
        MatchKey::new(
            &session.title,
            Some(&session.room),
            Some(to_local_time(session.starts_at, &self.time_zone)),
        )
    }

    fn create_default_input(&self) -> SessionInput {
        SessionInput {
            title: String::new(),
            description: String::new(),
            stream: Stream::General,
            starts_at: self.fallback_start,
            ends_at: self.fallback_start + Duration::HOUR,
            room: String::new(),
            cpd_hours: 0.0,
            cpd_category: None,
            speaker_ids: Vec::new(),
            capacity: None,
            status: SessionStatus::Scheduled,
        }
    }

    fn read_fields(&mut self, row: &mut Row, input: &mut SessionInput, _: &ImportedImages) {
        row.read_text("title", &mut input.title);
        if let Some(times) = read_session_times(row, &self.time_zone) {
            (input.starts_at, input.ends_at) = times;
        }
        row.read_text("room", &mut input.room);
        row.read_value("stream", &mut input.stream, Cell::parse_enum);
        row.read_text("description", &mut input.description);
        row.read_value("cpd_hours", &mut input.cpd_hours, Cell::parse_decimal);
        row.read_clearable("cpd_category", &mut input.cpd_category, Cell::parse_enum::<CpdCategory>);
        row.read_clearable("speakers", &mut input.speaker_ids, |cell| self.parse_speakers(cell));
        row.read_clearable("capacity", &mut input.capacity, Cell::parse_integer);
        row.read_value("status", &mut input.status, Cell::parse_enum);
    }

    fn format_fields(&self, session: &session::Model) -> Vec<String> {
        let [date, start_time, end_time] = format_session_times(session, &self.time_zone);
        let speakers: Vec<String> =
            session.speaker_ids.iter().map(|id| self.speakers.format_reference(*id)).collect();
        vec![
            session.title.clone(),
            date,
            start_time,
            end_time,
            session.room.clone(),
            session.stream.to_value(),
            session.description.clone(),
            session.cpd_hours.to_string(),
            session.cpd_category.map(CpdCategory::into_value).unwrap_or_default(),
            join_list(&speakers),
            session.capacity.map(|capacity| capacity.to_string()).unwrap_or_default(),
            session.status.to_value(),
        ]
    }

    fn format_label(&self, session: &session::Model) -> String {
        let start = to_local_time(session.starts_at, &self.time_zone);
        format!("{} ({}, {})", session.title, format_long_date(start.date()), format_time(start.time()))
    }

    async fn save_references(
        self,
        change: &mut ContentChange<'_>,
        report: &mut ImportReport,
    ) -> Result<(), AppError> {
        report.created_speakers = self.new_speakers.iter().map(|edit| edit.input.name.clone()).collect();
        save_rows(change, self.new_speakers).await
    }
}

impl SessionSheet {
    fn parse_speakers(&mut self, cell: &Cell) -> ParseResult<Vec<Uuid>> {
        let names = cell.parse_list()?;
        if names.len() > MAX_SPEAKERS_PER_SESSION {
            return Err("List up to 100 speakers".into());
        }
        let mut speaker_ids = Vec::new();
        for name in names {
            let id = match self.speakers.find_id(&name)? {
                Some(id) => id,
                None => self.add_speaker(name)?,
            };
            if !speaker_ids.contains(&id) {
                speaker_ids.push(id);
            }
        }
        Ok(speaker_ids)
    }

    fn add_speaker(&mut self, name: String) -> ParseResult<Uuid> {
        if name.parse::<Uuid>().is_ok() {
            return Err(format!("No speaker at this event has the id {name}. Import speakers first"));
        }
        let input = SpeakerInput { name: name.clone(), ..SpeakerInput::default() };
        input.validate().map_err(|errors| AppError::from(errors).to_string())?;
        let id = Uuid::now_v7();
        self.speakers.add_row(id, None, name);
        self.new_speakers.push(RowEdit { id, external_id: None, input });
        Ok(id)
    }
}
