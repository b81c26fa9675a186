//! Account deletion. Details that the person gave to others, in connections and leads, stay with them.

use sea_orm::{
    ColumnTrait, DatabaseConnection, DatabaseTransaction, EntityTrait, QueryFilter, QuerySelect,
    TransactionTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use super::{meetings, organisers, roster, users};
use crate::entities::{organiser, sign_in_code, staff_role, user};
use crate::error::AppError;
use crate::gateways::change_notifications::notify_user_changed;

pub async fn delete_account(
    db: &DatabaseConnection,
    user_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    delete_account_by_email(db, &users::get_user(db, user_id).await?.email, now).await
}

/// Deletes everything stored for the normalised `email`, which can hold roles without having a user.
/// Deletes nothing for the last organiser, because nobody could sign in to the back office afterwards.
pub async fn delete_account_by_email(
    db: &DatabaseConnection,
    email: &str,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    remove_back_office_access(&transaction, email).await?;
    // The lock makes concurrent inserts that refer to the user wait, and then fail.
    let user =
        user::Entity::find().filter(user::Column::Email.eq(email)).lock_exclusive().one(&transaction).await?;
    if let Some(user) = user {
        delete_user(&transaction, user.id, now).await?;
    }
    staff_role::Entity::delete_many().filter(staff_role::Column::Email.eq(email)).exec(&transaction).await?;
    sign_in_code::Entity::delete_by_id(email).exec(&transaction).await?;
    transaction.commit().await?;
    Ok(())
}

async fn remove_back_office_access(transaction: &DatabaseTransaction, email: &str) -> Result<(), AppError> {
    let is_organiser = organiser::Entity::find_by_id(email).one(transaction).await?.is_some();
    if is_organiser && !organisers::remove_organiser_unless_last(transaction, email).await? {
        let message = "This account belongs to the only organiser. \
                       Add another organiser in the back office first, then delete it.";
        return Err(AppError::unprocessable("last_organiser", message));
    }
    Ok(())
}

/// Foreign keys cascade the deletion to every row that the user owns.
async fn delete_user(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    meetings::cancel_user_meetings(transaction, user_id, now).await?;
    roster::record_registration_deletions(transaction, user_id, now).await?;
    user::Entity::delete_by_id(user_id).exec(transaction).await?;
    notify_user_changed(transaction, user_id).await
}
