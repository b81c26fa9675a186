//! An exhibitor's leads: one row per attendee, shared by the exhibitor's whole team.

mod contact_requests;
mod notes;
mod sources;

pub use contact_requests::{ContactRequest, list_contact_requests, request_contact};
use futures_util::TryFutureExt;
pub use notes::{LeadNote, save_note, validate_note};
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseConnection, EntityTrait, IntoActiveModel,
    QueryFilter, QueryOrder, TransactionTrait,
};
pub use sources::{
    LeadSource, LeadSourceKind, convert_connections_to_leads, list_sources, record_lead, share_details,
};
use time::OffsetDateTime;
use uuid::Uuid;

use super::roles;
use crate::entities::connection;
use crate::entities::enums::LeadRating;
use crate::entities::lead::{self, ActiveModel, Column, Entity};
use crate::error::AppError;

pub struct LeadWithNotes {
    pub lead: lead::Model,
    pub notes: Vec<LeadNote>,
}

/// A field that is `None` keeps its stored value.
pub struct LeadUpdate {
    /// The user's own note. An empty string removes it.
    pub note: Option<String>,
    /// `Some(None)` removes the rating.
    pub rating: Option<Option<LeadRating>>,
}

/// Lists leads newest first. The caller has checked that `user_id` works for `exhibitor_id`.
pub async fn list_leads(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    exhibitor_id: Uuid,
) -> Result<Vec<LeadWithNotes>, AppError> {
    let leads = Entity::find()
        .filter(Column::ExhibitorId.eq(exhibitor_id))
        .order_by_desc(Column::CreatedAt)
        .order_by_desc(Column::Id)
        .all(db);
    let notes = notes::group_notes(db, user_id, Column::ExhibitorId.eq(exhibitor_id));
    let (leads, mut notes_by_lead_id) = tokio::try_join!(leads.map_err(AppError::from), notes)?;
    let leads = leads
        .into_iter()
        .map(|lead| LeadWithNotes { notes: notes_by_lead_id.remove(&lead.id).unwrap_or_default(), lead });
    Ok(leads.collect())
}

/// Returns `NotFound` unless the user works for the lead's exhibitor.
pub async fn update_lead(
    db: &DatabaseConnection,
    user_id: Uuid,
    lead_id: Uuid,
    update: LeadUpdate,
    now: OffsetDateTime,
) -> Result<LeadWithNotes, AppError> {
    let transaction = db.begin().await?;
    let mut lead = find_team_lead(&transaction, user_id, lead_id)
        .await?
        .ok_or_else(|| AppError::not_found("lead_not_found", "We could not find that lead."))?;
    if let Some(rating) = update.rating {
        lead = ActiveModel { rating: Set(rating), ..lead.into_active_model() }.update(&transaction).await?;
    }
    if let Some(note) = update.note {
        validate_note(&note)?;
        connection::Entity::update_many()
            .col_expr(connection::Column::Note, Expr::value(&note))
            .filter(connection::Column::OwnerUserId.eq(user_id))
            .filter(connection::Column::LeadId.eq(lead_id))
            .filter(connection::Column::IsNoteShared.eq(true))
            .exec(&transaction)
            .await?;
        save_note(&transaction, user_id, lead_id, &note, now).await?;
    }
    let mut notes_by_lead_id = notes::group_notes(&transaction, user_id, Column::Id.eq(lead_id)).await?;
    transaction.commit().await?;
    Ok(LeadWithNotes { lead, notes: notes_by_lead_id.remove(&lead_id).unwrap_or_default() })
}

/// Returns the lead if the user works for its exhibitor.
pub async fn find_team_lead(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    lead_id: Uuid,
) -> Result<Option<lead::Model>, AppError> {
    let Some(lead) = Entity::find_by_id(lead_id).one(db).await? else {
        return Ok(None);
    };
    Ok(roles::is_exhibitor_staff(db, user_id, lead.exhibitor_id).await?.then_some(lead))
}
