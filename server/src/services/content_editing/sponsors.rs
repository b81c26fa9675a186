use async_trait::async_trait;
use sea_orm::{DatabaseConnection, TransactionTrait};
use time::OffsetDateTime;
use uuid::Uuid;
use validator::Validate;

use super::rows::{self, ContentInput, RowIdentity, RowWrite};
use crate::entities::enums::SponsorTier;
use crate::entities::{event, exhibitor, sponsor};
use crate::error::AppError;
use crate::services::content_change::ContentChange;

#[derive(Clone, Debug, PartialEq, Validate)]
pub struct SponsorInput {
    #[validate(length(min = 1, max = 200, message = "Enter a name of up to 200 characters"))]
    pub name: String,
    pub tier: SponsorTier,
    #[validate(length(max = 10_000, message = "Use up to 10,000 characters"))]
    pub blurb: String,
    pub logo_key: Option<String>,
    pub exhibitor_id: Option<Uuid>,
}

impl From<sponsor::Model> for SponsorInput {
    fn from(sponsor: sponsor::Model) -> Self {
        let sponsor::Model { name, tier, blurb, logo_key, exhibitor_id, .. } = sponsor;
        Self { name, tier, blurb, logo_key, exhibitor_id }
    }
}

#[async_trait]
impl ContentInput for SponsorInput {
    type Entity = sponsor::Entity;

    fn into_model(
        self,
        identity: RowIdentity,
        _: &event::Model,
        _: Option<&sponsor::Model>,
    ) -> sponsor::Model {
        let RowIdentity { id, event_id, external_id, revision } = identity;
        let Self { name, tier, blurb, logo_key, exhibitor_id } = self;
        sponsor::Model { id, event_id, external_id, revision, name, tier, blurb, logo_key, exhibitor_id }
    }

    async fn prepare_writes(
        change: &mut ContentChange<'_>,
        writes: &[RowWrite<sponsor::Model>],
    ) -> Result<(), AppError> {
        let ids = writes.iter().filter_map(|write| write.after.exhibitor_id).collect();
        rows::require_references::<exhibitor::Entity>(change.transaction, change.event.id, ids, "exhibitorId")
            .await
    }
}

pub async fn delete_sponsor(
    db: &DatabaseConnection,
    event_id: Uuid,
    sponsor_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    let change = ContentChange::begin(&transaction, event_id, now).await?;
    rows::lock_row::<sponsor::Entity>(&change, sponsor_id).await?;
    rows::delete_row::<sponsor::Entity>(change, sponsor_id).await?;
    Ok(transaction.commit().await?)
}
