//! Spreadsheets that an organiser has uploaded and not yet imported.

use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, QueryFilter};
use time::{Duration, OffsetDateTime};
use uuid::Uuid;

use crate::entities::organiser_upload::{Column, Entity, Model};
use crate::error::AppError;

pub const UPLOAD_LIFETIME: Duration = Duration::hours(24);

pub async fn store_upload(db: &impl ConnectionTrait, upload: Model) -> Result<(), AppError> {
    Entity::insert(upload.into_active_model()).exec_without_returning(db).await?;
    Ok(())
}

pub async fn get_upload(
    db: &impl ConnectionTrait,
    event_id: Option<Uuid>,
    id: Uuid,
    now: OffsetDateTime,
) -> Result<Model, AppError> {
    let upload = Entity::find_by_id(id).filter(Column::CreatedAt.gt(now - UPLOAD_LIFETIME)).one(db).await?;
    let message = "This file has already been imported, or its preview has expired.";
    upload
        .filter(|upload| upload.event_id == event_id)
        .ok_or_else(|| AppError::not_found("upload_not_found", message))
}

pub async fn delete_upload(db: &impl ConnectionTrait, id: Uuid) -> Result<(), AppError> {
    Entity::delete_by_id(id).exec(db).await?;
    Ok(())
}
