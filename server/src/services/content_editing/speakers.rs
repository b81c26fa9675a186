use sea_orm::{DatabaseConnection, TransactionTrait};
use time::OffsetDateTime;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use super::SessionInput;
use super::rows::{self, ContentInput, RowEdit, RowIdentity};
use crate::entities::{event, session, speaker};
use crate::error::AppError;
use crate::services::content_change::ContentChange;
use crate::services::validation::{require_condition, validate_list};
use crate::values::spreadsheet_text::LIST_SEPARATORS;

#[derive(Clone, Debug, Default, PartialEq, Validate)]
pub struct SpeakerInput {
    #[validate(
        length(min = 1, max = 200, message = "Enter a name of up to 200 characters"),
        custom(function = validate_single_name)
    )]
    pub name: String,
    #[validate(length(max = 300, message = "Use up to 300 characters"))]
    pub title: String,
    #[validate(length(max = 10_000, message = "Use up to 10,000 characters"))]
    pub bio: String,
    #[validate(custom(function = validate_list))]
    pub expertise: Vec<String>,
    pub photo_key: Option<String>,
}

/// A spreadsheet lists a session's speakers by name, so a name cannot contain a list separator.
fn validate_single_name(name: &str) -> Result<(), ValidationError> {
    require_condition(!name.contains(LIST_SEPARATORS), "Enter one name, with no semicolon or line break")
}

impl From<speaker::Model> for SpeakerInput {
    fn from(speaker: speaker::Model) -> Self {
        let speaker::Model { name, title, bio, expertise, photo_key, .. } = speaker;
        Self { name, title, bio, expertise, photo_key }
    }
}

impl ContentInput for SpeakerInput {
    type Entity = speaker::Entity;

    fn into_model(
        self,
        identity: RowIdentity,
        _: &event::Model,
        _: Option<&speaker::Model>,
    ) -> speaker::Model {
        let RowIdentity { id, event_id, external_id, revision } = identity;
        let Self { name, title, bio, expertise, photo_key } = self;
        speaker::Model { id, event_id, external_id, revision, name, title, bio, expertise, photo_key }
    }
}

/// Also removes the speaker from their sessions.
pub async fn delete_speaker(
    db: &DatabaseConnection,
    event_id: Uuid,
    speaker_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    let mut change = ContentChange::begin(&transaction, event_id, now).await?;
    rows::lock_row::<speaker::Entity>(&change, speaker_id).await?;

    let mut session_edits = Vec::new();
    for session in rows::list_content::<session::Entity>(&transaction, event_id).await? {
        if session.speaker_ids.contains(&speaker_id) {
            let mut edit = RowEdit::<SessionInput>::from_stored(session);
            edit.input.speaker_ids.retain(|id| *id != speaker_id);
            session_edits.push(edit);
        }
    }
    rows::save_rows(&mut change, session_edits).await?;
    rows::delete_row::<speaker::Entity>(change, speaker_id).await?;
    Ok(transaction.commit().await?)
}
