use async_trait::async_trait;
use sea_orm::{
    ColumnTrait, DatabaseConnection, DatabaseTransaction, EntityTrait, PaginatorTrait, QueryFilter,
    TransactionTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;
use validator::Validate;

use super::SponsorInput;
use super::rows::{self, ContentInput, RowEdit, RowIdentity, RowWrite};
use crate::entities::enums::{BoothSize, ExhibitorStatus};
use crate::entities::{event, exhibitor, lead, sponsor, vote};
use crate::error::AppError;
use crate::services::content_change::ContentChange;
use crate::services::validation::validate_list;
use crate::services::{meetings, staff};

#[derive(Clone, Debug, PartialEq, Validate)]
pub struct ExhibitorInput {
    #[validate(length(min = 1, max = 200, message = "Enter a name of up to 200 characters"))]
    pub name: String,
    #[validate(length(max = 10_000, message = "Use up to 10,000 characters"))]
    pub description: String,
    #[validate(custom(function = validate_list))]
    pub categories: Vec<String>,
    #[validate(length(min = 1, max = 40, message = "Enter a booth number of up to 40 characters"))]
    pub booth_number: String,
    pub booth_size: BoothSize,
    #[validate(custom(function = validate_list))]
    pub products: Vec<String>,
    pub logo_key: Option<String>,
    pub status: ExhibitorStatus,
}

impl From<exhibitor::Model> for ExhibitorInput {
    fn from(exhibitor: exhibitor::Model) -> Self {
        Self {
            name: exhibitor.name,
            description: exhibitor.description,
            categories: exhibitor.categories,
            booth_number: exhibitor.booth_number,
            booth_size: exhibitor.booth_size,
            products: exhibitor.products,
            logo_key: exhibitor.logo_key,
            status: exhibitor.status,
        }
    }
}

#[async_trait]
impl ContentInput for ExhibitorInput {
    type Entity = exhibitor::Entity;

    fn into_model(
        self,
        identity: RowIdentity,
        _: &event::Model,
        _: Option<&exhibitor::Model>,
    ) -> exhibitor::Model {
        exhibitor::Model {
            id: identity.id,
            event_id: identity.event_id,
            external_id: identity.external_id,
            revision: identity.revision,
            name: self.name,
            description: self.description,
            categories: self.categories,
            booth_number: self.booth_number,
            booth_size: self.booth_size,
            products: self.products,
            logo_key: self.logo_key,
            status: self.status,
        }
    }

    async fn prepare_writes(
        change: &mut ContentChange<'_>,
        writes: &[RowWrite<exhibitor::Model>],
    ) -> Result<(), AppError> {
        for RowWrite { before, after } in writes {
            let was_active = before.as_ref().is_some_and(|before| before.status == ExhibitorStatus::Active);
            if was_active && after.status == ExhibitorStatus::Withdrawn {
                meetings::cancel_exhibitor_meetings(change.transaction, after.id, change.now).await?;
            }
        }
        Ok(())
    }
}

pub async fn withdraw_exhibitor(
    db: &DatabaseConnection,
    event_id: Uuid,
    exhibitor_id: Uuid,
    now: OffsetDateTime,
) -> Result<exhibitor::Model, AppError> {
    rows::edit_stored_row(db, event_id, exhibitor_id, now, |stored: exhibitor::Model| {
        Ok(ExhibitorInput { status: ExhibitorStatus::Withdrawn, ..stored.into() })
    })
    .await
}

/// Also cancels the exhibitor's meetings, revokes its staff roles and unlinks its sponsors.
pub async fn delete_exhibitor(
    db: &DatabaseConnection,
    event_id: Uuid,
    exhibitor_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    let mut change = ContentChange::begin(&transaction, event_id, now).await?;
    rows::get_content::<exhibitor::Entity>(&transaction, event_id, exhibitor_id).await?;
    // A booking locks its slot and then references the exhibitor, so the opposite order would deadlock.
    meetings::cancel_exhibitor_meetings(&transaction, exhibitor_id, now).await?;
    rows::lock_row::<exhibitor::Entity>(&change, exhibitor_id).await?;
    require_no_votes_or_leads(&transaction, exhibitor_id).await?;

    staff::revoke_exhibitor_roles(&change, exhibitor_id).await?;
    let sponsors = sponsor::Entity::find()
        .filter(sponsor::Column::ExhibitorId.eq(exhibitor_id))
        .all(&transaction)
        .await?;
    let sponsor_edits = sponsors
        .into_iter()
        .map(|sponsor| RowEdit::<SponsorInput>::from_stored(sponsor::Model { exhibitor_id: None, ..sponsor }))
        .collect();
    rows::save_rows(&mut change, sponsor_edits).await?;
    rows::delete_row::<exhibitor::Entity>(change, exhibitor_id).await?;
    Ok(transaction.commit().await?)
}

async fn require_no_votes_or_leads(
    transaction: &DatabaseTransaction,
    exhibitor_id: Uuid,
) -> Result<(), AppError> {
    if vote::Entity::find().filter(vote::Column::ExhibitorId.eq(exhibitor_id)).count(transaction).await? > 0 {
        let message = "This exhibitor has booth votes, so it cannot be deleted. Withdraw it instead.";
        return Err(AppError::unprocessable("exhibitor_has_votes", message));
    }
    if lead::Entity::find().filter(lead::Column::ExhibitorId.eq(exhibitor_id)).count(transaction).await? > 0 {
        let message = "This exhibitor has leads, so it cannot be deleted. Withdraw it instead.";
        return Err(AppError::unprocessable("exhibitor_has_leads", message));
    }
    Ok(())
}
