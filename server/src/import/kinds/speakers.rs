use async_trait::async_trait;
use sea_orm::DatabaseTransaction;

use crate::entities::{event, speaker};
use crate::error::AppError;
use crate::import::cell::Cell;
use crate::import::content::{ContentSheet, EXTERNAL_ID};
use crate::import::image_files::ImportedImages;
use crate::import::matching::MatchKey;
use crate::import::row::Row;
use crate::import::table::Column;
use crate::services::content_editing::SpeakerInput;
use crate::values::spreadsheet_text::join_list;

pub struct SpeakerSheet;

#[async_trait]
impl ContentSheet for SpeakerSheet {
    type Input = SpeakerInput;

    const COLUMNS: &[Column] = &[
        Column::optional(EXTERNAL_ID),
        Column::required("name"),
        Column::optional("title"),
        Column::optional("bio"),
        Column::optional("expertise"),
        Column::optional("photo"),
    ];

    async fn load_for_event(_: &DatabaseTransaction, _: &event::Model) -> Result<Self, AppError> {
        Ok(Self)
    }

    fn read_key(&self, row: &mut Row) -> MatchKey {
        MatchKey::new(&row.get_text("name"), None, None)
    }

    fn get_stored_key(&self, speaker: &speaker::Model) -> MatchKey {
        MatchKey::new(&speaker.name, None, None)
    }

    fn create_default_input(&self) -> SpeakerInput {
        SpeakerInput::default()
    }

    fn read_fields(&mut self, row: &mut Row, input: &mut SpeakerInput, images: &ImportedImages) {
        row.read_text("name", &mut input.name);
        row.read_text("title", &mut input.title);
        row.read_text("bio", &mut input.bio);
        row.read_clearable("expertise", &mut input.expertise, Cell::parse_list);
        images.read_key(row, "photo", &mut input.photo_key);
    }

    fn format_fields(&self, speaker: &speaker::Model) -> Vec<String> {
        vec![
            speaker.name.clone(),
            speaker.title.clone(),
            speaker.bio.clone(),
            join_list(&speaker.expertise),
            speaker.photo_key.clone().unwrap_or_default(),
        ]
    }

    fn format_label(&self, speaker: &speaker::Model) -> String {
        speaker.name.clone()
    }
}
