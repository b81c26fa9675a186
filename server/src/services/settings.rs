//! The reminder lead time (per user) and the push token (per device).

use sea_orm::ActiveValue::Set;
use sea_orm::{ColumnTrait, ConnectionTrait, DatabaseConnection, EntityTrait, QueryFilter, TransactionTrait};
use uuid::Uuid;

use super::auth_sessions::{self, PushRegistration};
use crate::entities::enums::PushPlatform;
use crate::entities::{auth_session, user};
use crate::error::AppError;

const LEAD_MINUTES_OPTIONS: [i32; 4] = [5, 10, 15, 30];
/// Several times the length of an APNs or FCM token, and within PostgreSQL's limit for an index entry.
const MAX_PUSH_TOKEN_BYTES: usize = 1024;

pub struct Settings {
    pub user_id: Uuid,
    pub reminder_lead_minutes: i32,
    pub push_token: Option<String>,
    pub push_platform: Option<PushPlatform>,
}

/// A field that is `None` keeps its stored value.
pub struct SettingsUpdate {
    pub reminder_lead_minutes: Option<i32>,
    /// `Some(None)` removes the token.
    pub push_token: Option<Option<String>>,
    pub push_platform: Option<PushPlatform>,
}

pub async fn get_settings(db: &impl ConnectionTrait, auth_session_id: Uuid) -> Result<Settings, AppError> {
    let row =
        auth_session::Entity::find_by_id(auth_session_id).find_both_related(user::Entity).one(db).await?;
    let (auth_session, user) = row.ok_or(AppError::Unauthorized)?;
    Ok(Settings {
        user_id: user.id,
        reminder_lead_minutes: user.reminder_lead_minutes,
        push_token: auth_session.push_token,
        push_platform: auth_session.push_platform,
    })
}

pub async fn update_settings(
    db: &DatabaseConnection,
    user_id: Uuid,
    auth_session_id: Uuid,
    update: SettingsUpdate,
) -> Result<Settings, AppError> {
    let transaction = db.begin().await?;
    if let Some(lead_minutes) = update.reminder_lead_minutes {
        set_lead_minutes(&transaction, user_id, lead_minutes).await?;
    }
    if let Some(token) = update.push_token {
        let registration =
            token.map(|token| create_push_registration(token, update.push_platform)).transpose()?;
        auth_sessions::set_push_registration(&transaction, auth_session_id, registration).await?;
    }
    let settings = get_settings(&transaction, auth_session_id).await?;
    transaction.commit().await?;
    Ok(settings)
}

async fn set_lead_minutes(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    lead_minutes: i32,
) -> Result<(), AppError> {
    if !LEAD_MINUTES_OPTIONS.contains(&lead_minutes) {
        return Err(AppError::invalid_field("reminderLeadMinutes", "Choose 5, 10, 15 or 30 minutes"));
    }
    let update = user::ActiveModel { reminder_lead_minutes: Set(lead_minutes), ..Default::default() };
    user::Entity::update_many().set(update).filter(user::Column::Id.eq(user_id)).exec(db).await?;
    Ok(())
}

fn create_push_registration(
    token: String,
    platform: Option<PushPlatform>,
) -> Result<PushRegistration, AppError> {
    if !(1..=MAX_PUSH_TOKEN_BYTES).contains(&token.len()) {
        let message = format!("pushToken must be 1 to {MAX_PUSH_TOKEN_BYTES} bytes, got {}", token.len());
        return Err(AppError::invalid_field("pushToken", message));
    }
    let platform = platform
        .ok_or_else(|| AppError::invalid_field("pushPlatform", "pushPlatform is required with pushToken"))?;
    Ok(PushRegistration { token, platform })
}
