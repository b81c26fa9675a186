//! Each representative's note on a lead.

use std::collections::{HashMap, HashSet};

use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{IntoCondition, OnConflict};
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, JoinType, QueryFilter, QueryOrder, QuerySelect, RelationTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use crate::entities::lead_note::{ActiveModel, Column, Entity};
use crate::entities::{lead, registration, user};
use crate::error::AppError;

const MAX_NOTE_LENGTH: usize = 500;

pub struct LeadNote {
    pub id: Uuid,
    pub note: String,
    /// The author's name, or their email if they have never registered. `None` after account deletion.
    pub author_label: Option<String>,
    pub is_own: bool,
    pub updated_at: OffsetDateTime,
}

/// The rule for the notes of both leads and connections.
pub fn validate_note(note: &str) -> Result<(), AppError> {
    if note.chars().count() > MAX_NOTE_LENGTH {
        return Err(AppError::invalid_field(
            "note",
            format!("Keep the note to {MAX_NOTE_LENGTH} characters"),
        ));
    }
    Ok(())
}

/// Replaces the user's note on a lead. An empty `note` removes it.
pub async fn save_note(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    lead_id: Uuid,
    note: &str,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    if note.is_empty() {
        let own_note =
            Entity::delete_many().filter(Column::LeadId.eq(lead_id)).filter(Column::AuthorUserId.eq(user_id));
        own_note.exec(db).await?;
        return Ok(());
    }

    let new_note = ActiveModel {
        id: Set(Uuid::now_v7()),
        lead_id: Set(lead_id),
        author_user_id: Set(Some(user_id)),
        note: Set(note.to_owned()),
        updated_at: Set(now),
    };
    let replace_text = OnConflict::columns([Column::LeadId, Column::AuthorUserId])
        .update_columns([Column::Note, Column::UpdatedAt])
        .to_owned();
    Entity::insert(new_note).on_conflict(replace_text).exec_without_returning(db).await?;
    Ok(())
}

/// Maps the id of each lead that matches `leads` to its notes, oldest first, in two queries.
pub async fn group_notes(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    leads: impl IntoCondition,
) -> Result<HashMap<Uuid, Vec<LeadNote>>, AppError> {
    let notes = Entity::find().inner_join(lead::Entity).filter(leads).order_by_id_asc().all(db).await?;
    let labels = get_author_labels(db, notes.iter().filter_map(|note| note.author_user_id).collect()).await?;

    let mut notes_by_lead_id: HashMap<Uuid, Vec<LeadNote>> = HashMap::new();
    for note in notes {
        notes_by_lead_id.entry(note.lead_id).or_default().push(LeadNote {
            id: note.id,
            note: note.note,
            author_label: note.author_user_id.and_then(|author_id| labels.get(&author_id).cloned()),
            is_own: note.author_user_id == Some(user_id),
            updated_at: note.updated_at,
        });
    }
    Ok(notes_by_lead_id)
}

async fn get_author_labels(
    db: &impl ConnectionTrait,
    author_ids: HashSet<Uuid>,
) -> Result<HashMap<Uuid, String>, AppError> {
    // A later row replaces an earlier one in the map, so an author's newest registration gives the name.
    let rows = user::Entity::find()
        .join_rev(JoinType::LeftJoin, registration::Relation::User.def())
        .select_also(registration::Entity)
        .filter(user::Column::Id.is_in(author_ids))
        .order_by_asc(registration::Column::UpdatedAt)
        .all(db)
        .await?;
    let labels = rows.into_iter().map(|(author, registration)| {
        (author.id, registration.map_or(author.email, |registration| registration.get_full_name()))
    });
    Ok(labels.collect())
}
