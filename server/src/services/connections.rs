//! The contacts that a user collects by scanning badges. A scan by exhibitor staff is also a lead.

use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseConnection, EntityTrait, IntoActiveModel,
    QueryFilter, QueryOrder, QuerySelect, TransactionTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use super::leads::{self, LeadSource, LeadSourceKind};
use super::{badges, event_time, roles};
use crate::entities::connection::{self, ActiveModel, Column, Entity};
use crate::entities::enums::LeadRating;
use crate::error::AppError;

pub struct BadgeScan {
    pub event_id: Uuid,
    pub badge_identifier: String,
    /// An empty string keeps the stored note.
    pub note: String,
    /// Keeps `note` from the team even if the user is exhibitor staff.
    pub is_note_private: bool,
    /// Applies only if the user is exhibitor staff.
    pub lead_rating: Option<LeadRating>,
    pub occurred_at: Option<OffsetDateTime>,
}

/// Lists the user's connections at one event, newest first.
pub async fn list_connections(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    event_id: Uuid,
) -> Result<Vec<connection::Model>, AppError> {
    let connections =
        Entity::find().filter(Column::OwnerUserId.eq(user_id)).filter(Column::EventId.eq(event_id));
    Ok(connections.order_by_desc(Column::CreatedAt).order_by_desc(Column::Id).all(db).await?)
}

/// Inserts the connection for a scanned badge, or updates the one that an earlier scan inserted.
pub async fn record_scan(
    db: &DatabaseConnection,
    user_id: Uuid,
    scan: BadgeScan,
    now: OffsetDateTime,
) -> Result<connection::Model, AppError> {
    leads::validate_note(&scan.note)?;
    let badge = badges::resolve_badge(db, user_id, scan.event_id, &scan.badge_identifier, now).await?;
    if badge.registration.user_id == user_id {
        return Err(AppError::unprocessable("own_badge", "That is your own badge."));
    }
    let exhibitor_id =
        roles::find_staff_role(db, user_id, scan.event_id).await?.and_then(|role| role.exhibitor_id);
    // RFC 3339 input can fall before year 0 in UTC, which RFC 3339 output cannot represent.
    let occurred_at = event_time::cap_occurred_at(scan.occurred_at, now).max(OffsetDateTime::UNIX_EPOCH);

    let transaction = db.begin().await?;
    let mut lead_id = None;
    if let Some(exhibitor_id) = exhibitor_id {
        let source = LeadSource { kind: LeadSourceKind::Scan, occurred_at };
        lead_id =
            Some(leads::record_lead(&transaction, &badge, exhibitor_id, source, scan.lead_rating).await?.id);
    }
    let has_note = !scan.note.is_empty();
    let new_connection = ActiveModel {
        id: Set(Uuid::now_v7()),
        owner_user_id: Set(user_id),
        event_id: Set(scan.event_id),
        other_registration_id: Set(Some(badge.registration.id)),
        name: Set(badge.registration.get_full_name()),
        company: Set(badge.registration.company),
        job_role: Set(badge.registration.job_role),
        email: Set(badge.email),
        note: Set(scan.note),
        lead_id: Set(lead_id),
        is_note_shared: Set(lead_id.is_some() && !scan.is_note_private),
        created_at: Set(occurred_at),
    };
    let upsert = Entity::insert(new_connection).on_conflict(create_repeat_scan_clause(has_note));
    let connection = upsert.exec_with_returning(&transaction).await?;
    if let Some(lead_id) = lead_id
        && has_note
        && connection.is_note_shared
    {
        leads::save_note(&transaction, user_id, lead_id, &connection.note, now).await?;
    }
    transaction.commit().await?;
    Ok(connection)
}

/// Replaces the note. A shared note also changes on its lead while the user works for that exhibitor.
/// With `is_note_private`, the note stops being shared and the lead keeps its earlier text.
pub async fn update_note(
    db: &DatabaseConnection,
    user_id: Uuid,
    connection_id: Uuid,
    note: String,
    is_note_private: bool,
    now: OffsetDateTime,
) -> Result<connection::Model, AppError> {
    leads::validate_note(&note)?;
    let transaction = db.begin().await?;
    let stored = Entity::find_by_id(connection_id)
        .filter(Column::OwnerUserId.eq(user_id))
        .lock_exclusive()
        .one(&transaction)
        .await?
        .ok_or_else(|| AppError::not_found("connection_not_found", "We could not find that connection."))?;

    let shared_lead = match stored.lead_id {
        Some(lead_id) if stored.is_note_shared && !is_note_private => {
            leads::find_team_lead(&transaction, user_id, lead_id).await?
        }
        _ => None,
    };
    if let Some(lead) = &shared_lead {
        leads::save_note(&transaction, user_id, lead.id, &note, now).await?;
    }
    let update = ActiveModel {
        note: Set(note),
        is_note_shared: Set(shared_lead.is_some()),
        ..stored.into_active_model()
    };
    let connection = update.update(&transaction).await?;
    transaction.commit().await?;
    Ok(connection)
}

/// The lead and its notes belong to the exhibitor, and stay.
pub async fn delete_connection(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    connection_id: Uuid,
) -> Result<(), AppError> {
    let own_connections = Entity::delete_many().filter(Column::OwnerUserId.eq(user_id));
    own_connections.filter(Column::Id.eq(connection_id)).exec(db).await?;
    Ok(())
}

/// A repeat scan refreshes the details and keeps the earliest time.
fn create_repeat_scan_clause(has_note: bool) -> OnConflict {
    let mut clause = OnConflict::columns([Column::OwnerUserId, Column::OtherRegistrationId]);
    clause
        .update_columns([Column::Name, Column::Company, Column::JobRole])
        .value(Column::LeadId, Expr::cust("COALESCE(excluded.lead_id, connections.lead_id)"))
        .value(Column::CreatedAt, Expr::cust("LEAST(connections.created_at, excluded.created_at)"));
    if has_note {
        clause.update_columns([Column::Note, Column::IsNoteShared]);
    } else {
        // The stored note stays, and is never shared with a team that it was not written for.
        let is_note_shared = Expr::cust(
            "CASE WHEN connections.note = '' THEN excluded.is_note_shared
            ELSE connections.is_note_shared AND connections.lead_id IS NOT DISTINCT FROM excluded.lead_id END",
        );
        clause.value(Column::IsNoteShared, is_note_shared);
    }
    clause
}
