//! An attendee's requests to be contacted by an exhibitor.

use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseConnection, EntityTrait, FromQueryResult, QueryFilter, QueryOrder,
    QuerySelect, TransactionTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use super::sources::{LeadSourceKind, share_details};
use crate::entities::lead::{Column, Entity};
use crate::entities::registration;
use crate::error::AppError;
use crate::services::{published_content, registrations};

#[derive(FromQueryResult)]
pub struct ContactRequest {
    pub exhibitor_id: Uuid,
    pub event_id: Uuid,
    pub created_at: OffsetDateTime,
}

/// Lists the user's requests at all events, oldest first.
pub async fn list_contact_requests(
    db: &impl ConnectionTrait,
    user_id: Uuid,
) -> Result<Vec<ContactRequest>, AppError> {
    Ok(Entity::find()
        .inner_join(registration::Entity)
        .select_only()
        .column(Column::ExhibitorId)
        .column(registration::Column::EventId)
        .column_as(Column::ContactRequestedAt, "created_at")
        .filter(registration::Column::UserId.eq(user_id))
        .filter(Column::ContactRequestedAt.is_not_null())
        .order_by_asc(Column::ContactRequestedAt)
        .into_model()
        .all(db)
        .await?)
}

/// Shares the user's badge details with the exhibitor. A repeat keeps the time of the first request.
pub async fn request_contact(
    db: &DatabaseConnection,
    user_id: Uuid,
    exhibitor_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let exhibitor = published_content::get_exhibitor(db, exhibitor_id).await?;
    let transaction = db.begin().await?;
    let attendee = registrations::lock_active_registration(&transaction, user_id, exhibitor.event_id).await?;
    share_details(&transaction, attendee, exhibitor_id, LeadSourceKind::ContactRequest, now).await?;
    Ok(transaction.commit().await?)
}
