//! How an attendee becomes a lead.

use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{ConnectionTrait, DatabaseTransaction, DbBackend, EntityTrait, IdenStatic, Statement};
use serde::Serialize;
use time::OffsetDateTime;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::enums::LeadRating;
use crate::entities::lead::{self, ActiveModel, Column, Entity};
use crate::entities::registration;
use crate::error::AppError;
use crate::services::badges::Badge;
use crate::services::users;

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum LeadSourceKind {
    Scan,
    ContactRequest,
    Meeting,
}

#[derive(Clone, Copy)]
pub struct LeadSource {
    pub kind: LeadSourceKind,
    pub occurred_at: OffsetDateTime,
}

/// Lists the first occurrence of each kind of source, oldest first.
pub fn list_sources(lead: &lead::Model) -> Vec<LeadSource> {
    let times = [
        (LeadSourceKind::Scan, lead.scanned_at),
        (LeadSourceKind::ContactRequest, lead.contact_requested_at),
        (LeadSourceKind::Meeting, lead.meeting_booked_at),
    ];
    let mut sources: Vec<_> =
        times.into_iter().filter_map(|(kind, time)| Some(LeadSource { kind, occurred_at: time? })).collect();
    sources.sort_by_key(|source| source.occurred_at);
    sources
}

/// Inserts the lead for `badge`, or refreshes its details. Each source keeps its earliest time, and a
/// `rating` of `None` keeps the stored rating.
pub async fn record_lead(
    transaction: &DatabaseTransaction,
    badge: &Badge,
    exhibitor_id: Uuid,
    source: LeadSource,
    rating: Option<LeadRating>,
) -> Result<lead::Model, AppError> {
    let get_time = |kind| (source.kind == kind).then_some(source.occurred_at);
    let new_lead = ActiveModel {
        id: Set(Uuid::now_v7()),
        exhibitor_id: Set(exhibitor_id),
        registration_id: Set(Some(badge.registration.id)),
        name: Set(badge.registration.get_full_name()),
        company: Set(badge.registration.company.clone()),
        job_role: Set(badge.registration.job_role),
        email: Set(badge.email.clone()),
        rating: Set(rating),
        scanned_at: Set(get_time(LeadSourceKind::Scan)),
        contact_requested_at: Set(get_time(LeadSourceKind::ContactRequest)),
        meeting_booked_at: Set(get_time(LeadSourceKind::Meeting)),
        created_at: Set(source.occurred_at),
    };
    // LEAST ignores NULL arguments.
    let earliest_times =
        [Column::ScannedAt, Column::ContactRequestedAt, Column::MeetingBookedAt, Column::CreatedAt]
            .map(|column| (column, Expr::cust(format!("LEAST(leads.{0}, excluded.{0})", column.as_str()))));
    let merge_with_stored = OnConflict::columns([Column::ExhibitorId, Column::RegistrationId])
        .update_columns([Column::Name, Column::Company, Column::JobRole])
        .value(Column::Rating, Expr::cust("COALESCE(excluded.rating, leads.rating)"))
        .values(earliest_times)
        .to_owned();
    Ok(Entity::insert(new_lead).on_conflict(merge_with_stored).exec_with_returning(transaction).await?)
}

/// Records the lead for an action that `attendee` took at `now`.
pub async fn share_details(
    transaction: &DatabaseTransaction,
    attendee: registration::Model,
    exhibitor_id: Uuid,
    kind: LeadSourceKind,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let user = users::get_user(transaction, attendee.user_id).await?;
    let badge = Badge { registration: attendee, email: user.email };
    record_lead(transaction, &badge, exhibitor_id, LeadSource { kind, occurred_at: now }, None).await?;
    Ok(())
}

/// Makes leads of the scans that a user made at the event before they became the exhibitor's staff.
///
/// Their notes were not written for the team and stay private. Scans made for another exhibitor, and
/// those of deleted accounts and cancelled registrations, are not passed on.
pub async fn convert_connections_to_leads(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    exhibitor_id: Uuid,
) -> Result<(), AppError> {
    let sql = "
        WITH converted AS (
            INSERT INTO leads
                (id, exhibitor_id, registration_id, name, company, job_role, email, scanned_at, created_at)
            SELECT gen_random_uuid(), exhibitors.id, registrations.id, scan.name, scan.company,
                scan.job_role, scan.email, scan.created_at, scan.created_at
            FROM connections AS scan
            JOIN exhibitors ON exhibitors.event_id = scan.event_id
            JOIN registrations ON registrations.id = scan.other_registration_id
            WHERE scan.owner_user_id = $1 AND exhibitors.id = $2 AND registrations.status <> 'cancelled'
                AND scan.lead_id IS NULL
            ON CONFLICT (exhibitor_id, registration_id) DO UPDATE SET
                scanned_at = LEAST(leads.scanned_at, excluded.scanned_at),
                created_at = LEAST(leads.created_at, excluded.created_at)
            RETURNING id, registration_id
        )
        UPDATE connections SET lead_id = converted.id, is_note_shared = (note = '')
        FROM converted
        WHERE owner_user_id = $1 AND other_registration_id = converted.registration_id";
    let values = [user_id.into(), exhibitor_id.into()];
    transaction.execute_raw(Statement::from_sql_and_values(DbBackend::Postgres, sql, values)).await?;
    Ok(())
}
