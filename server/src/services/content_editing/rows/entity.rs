//! What the four content tables have in common, and the queries that depend on nothing else.

use std::collections::HashSet;

use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, QueryFilter, QueryOrder, QuerySelect, Select,
};
use uuid::Uuid;

use crate::entities::{exhibitor, session, speaker, sponsor};
use crate::error::AppError;

/// The columns of a content row that no form edits.
pub struct RowIdentity {
    pub id: Uuid,
    pub event_id: Uuid,
    pub external_id: Option<String>,
    pub revision: i64,
}

pub trait ContentEntity:
    EntityTrait<Model: PartialEq + Sync + IntoActiveModel<Self::ActiveModel>, ActiveModel: Send>
{
    const NOUN: &str;
    const NOT_FOUND_CODE: &str;
    const ID_COLUMN: Self::Column;
    const EVENT_ID_COLUMN: Self::Column;

    fn get_identity(row: &Self::Model) -> RowIdentity;
    fn set_revision(row: &mut Self::Model, revision: i64);
}

macro_rules! implement_content_entity {
    ($($module:ident),+) => {$(
        impl ContentEntity for $module::Entity {
            const NOUN: &str = stringify!($module);
            const NOT_FOUND_CODE: &str = concat!(stringify!($module), "_not_found");
            const ID_COLUMN: Self::Column = $module::Column::Id;
            const EVENT_ID_COLUMN: Self::Column = $module::Column::EventId;

            fn get_identity(row: &Self::Model) -> RowIdentity {
                let external_id = row.external_id.clone();
                RowIdentity { id: row.id, event_id: row.event_id, external_id, revision: row.revision }
            }

            fn set_revision(row: &mut Self::Model, revision: i64) {
                row.revision = revision;
            }
        }
    )+};
}

implement_content_entity!(session, speaker, exhibitor, sponsor);

pub fn select_in_event<E: ContentEntity>(event_id: Uuid) -> Select<E> {
    E::find().filter(E::EVENT_ID_COLUMN.eq(event_id))
}

pub fn create_not_found_error<E: ContentEntity>() -> AppError {
    AppError::not_found(E::NOT_FOUND_CODE, format!("This {} does not exist.", E::NOUN))
}

/// Lists the event's rows in order of creation, whether or not the event is published.
pub async fn list_content<E: ContentEntity>(
    db: &impl ConnectionTrait,
    event_id: Uuid,
) -> Result<Vec<E::Model>, AppError> {
    Ok(select_in_event::<E>(event_id).order_by_asc(E::ID_COLUMN).all(db).await?)
}

pub async fn get_content<E: ContentEntity>(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    id: Uuid,
) -> Result<E::Model, AppError> {
    let row = select_in_event::<E>(event_id).filter(E::ID_COLUMN.eq(id)).one(db).await?;
    row.ok_or_else(create_not_found_error::<E>)
}

/// Returns a validation error for `field` unless each of `ids` is a row of the event.
pub async fn require_references<E: ContentEntity>(
    db: &impl ConnectionTrait,
    event_id: Uuid,
    ids: HashSet<Uuid>,
    field: &str,
) -> Result<(), AppError> {
    if ids.is_empty() {
        return Ok(());
    }
    let stored_ids: Vec<Uuid> =
        select_in_event::<E>(event_id).select_only().column(E::ID_COLUMN).into_tuple().all(db).await?;
    if ids.is_subset(&stored_ids.into_iter().collect()) {
        return Ok(());
    }
    Err(AppError::invalid_field(field, format!("Choose from this event's {}s", E::NOUN)))
}
