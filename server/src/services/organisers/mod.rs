//! The people who may use the back office.

pub mod auth_sessions;
pub mod uploads;

use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ConnectionTrait, DatabaseConnection, DatabaseTransaction, EntityTrait, QueryOrder, QuerySelect,
    TransactionTrait,
};
use time::OffsetDateTime;

use crate::entities::organiser::{self, ActiveModel, Column, Entity};
use crate::error::AppError;
use crate::values::email::Email;

pub async fn list_organisers(db: &impl ConnectionTrait) -> Result<Vec<organiser::Model>, AppError> {
    Ok(Entity::find().order_by_asc(Column::Email).all(db).await?)
}

/// Adding an existing organiser changes nothing.
pub async fn add_organiser(
    db: &impl ConnectionTrait,
    email: &Email,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    Entity::insert(ActiveModel { email: Set(email.as_str().to_owned()), created_at: Set(now) })
        .on_conflict(OnConflict::column(Column::Email).do_nothing().to_owned())
        .exec_without_returning(db)
        .await?;
    Ok(())
}

/// Also signs the organiser out of every browser.
pub async fn remove_organiser(db: &DatabaseConnection, email: &Email) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    if !remove_organiser_unless_last(&transaction, email.as_str()).await? {
        let message = "The last organiser cannot be removed. Add another organiser first.";
        return Err(AppError::unprocessable("last_organiser", message));
    }
    Ok(transaction.commit().await?)
}

/// Returns false, and changes nothing, when no other organiser would remain.
pub async fn remove_organiser_unless_last(
    transaction: &DatabaseTransaction,
    email: &str,
) -> Result<bool, AppError> {
    // Locking every row stops two organisers from removing each other concurrently.
    let organisers = Entity::find().order_by_asc(Column::Email).lock_exclusive().all(transaction).await?;
    if organisers.iter().all(|organiser| organiser.email == email) {
        return Ok(false);
    }
    Entity::delete_by_id(email).exec(transaction).await?;
    Ok(true)
}
