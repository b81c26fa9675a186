//! Writes that are the same for sessions, speakers, exhibitors and sponsors.

mod entity;

use std::collections::HashMap;

use async_trait::async_trait;
pub use entity::{ContentEntity, RowIdentity, get_content, list_content, require_references};
use entity::{create_not_found_error, select_in_event};
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ColumnTrait, DatabaseConnection, EntityTrait, IntoActiveModel, Iterable, QueryFilter, QuerySelect,
    TransactionTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;
use validator::Validate;

use crate::entities::event;
use crate::error::AppError;
use crate::services::content_change::ContentChange;
use crate::services::validation::create_stale_edit_error;

/// Keeps a statement below PostgreSQL's limit of 65,535 parameters.
const ROWS_PER_STATEMENT: usize = 1000;

pub type ModelOf<I> = <<I as ContentInput>::Entity as EntityTrait>::Model;

/// The editable fields of a content row, and the rules that apply to them.
#[async_trait]
pub trait ContentInput: Validate + From<ModelOf<Self>> + Send + Sync {
    type Entity: ContentEntity;

    /// Checks the rules that need no query.
    fn check_fields(&self, _event: &event::Model, _stored: Option<&ModelOf<Self>>) -> Result<(), AppError> {
        Ok(self.validate()?)
    }

    fn into_model(
        self,
        identity: RowIdentity,
        event: &event::Model,
        stored: Option<&ModelOf<Self>>,
    ) -> ModelOf<Self>;

    /// Checks references to other tables and applies side effects, before `writes` are executed.
    async fn prepare_writes(
        _change: &mut ContentChange<'_>,
        _writes: &[RowWrite<ModelOf<Self>>],
    ) -> Result<(), AppError> {
        Ok(())
    }
}

/// Edits the event's row `id`, or creates it when `id` is newly generated.
pub struct RowEdit<I> {
    pub id: Uuid,
    pub external_id: Option<String>,
    pub input: I,
}

impl<I: ContentInput> RowEdit<I> {
    pub(super) fn from_stored(stored: ModelOf<I>) -> Self {
        let RowIdentity { id, external_id, .. } = I::Entity::get_identity(&stored);
        Self { id, external_id, input: stored.into() }
    }
}

/// `before` is `None` for a new row.
pub struct RowWrite<M> {
    pub before: Option<M>,
    pub after: M,
}

/// Saves `edits` in a few statements. A row that equals the stored row is not written and allocates no revision.
pub async fn save_rows<I: ContentInput>(
    change: &mut ContentChange<'_>,
    edits: Vec<RowEdit<I>>,
) -> Result<(), AppError> {
    let event_id = change.event.id;
    let ids: Vec<Uuid> = edits.iter().map(|edit| edit.id).collect();
    let query = select_in_event::<I::Entity>(event_id).filter(I::Entity::ID_COLUMN.eq_any(ids));
    let stored_rows = query.all(change.transaction).await?;
    let mut stored_by_id: HashMap<Uuid, ModelOf<I>> =
        stored_rows.into_iter().map(|row| (I::Entity::get_identity(&row).id, row)).collect();

    let mut writes = Vec::new();
    for RowEdit { id, external_id, input } in edits {
        let before = stored_by_id.remove(&id);
        input.check_fields(&change.event, before.as_ref())?;
        let revision = before.as_ref().map_or(0, |row| I::Entity::get_identity(row).revision);
        let identity = RowIdentity { id, event_id, external_id, revision };
        let mut after = input.into_model(identity, &change.event, before.as_ref());
        if before.as_ref() != Some(&after) {
            I::Entity::set_revision(&mut after, change.allocate_revision());
            writes.push(RowWrite { before, after });
        }
    }

    I::prepare_writes(change, &writes).await?;
    let replace_row = OnConflict::column(I::Entity::ID_COLUMN)
        .update_columns(<I::Entity as EntityTrait>::Column::iter())
        .to_owned();
    for chunk in writes.chunks(ROWS_PER_STATEMENT) {
        let rows: Vec<_> = chunk.iter().map(|write| write.after.clone().into_active_model()).collect();
        let upsert = I::Entity::insert_many(rows).on_conflict(replace_row.clone());
        upsert.exec_without_returning(change.transaction).await?;
    }
    Ok(())
}

pub async fn create_content<I: ContentInput>(
    db: &DatabaseConnection,
    event_id: Uuid,
    input: I,
    now: OffsetDateTime,
) -> Result<ModelOf<I>, AppError> {
    let transaction = db.begin().await?;
    let change = ContentChange::begin(&transaction, event_id, now).await?;
    let row = save_row(change, RowEdit { id: Uuid::now_v7(), external_id: None, input }).await?;
    transaction.commit().await?;
    Ok(row)
}

/// `expected_revision` is the row's revision when its form was opened; a later edit is not overwritten.
pub async fn update_content<I: ContentInput>(
    db: &DatabaseConnection,
    event_id: Uuid,
    id: Uuid,
    expected_revision: i64,
    input: I,
    now: OffsetDateTime,
) -> Result<ModelOf<I>, AppError> {
    edit_stored_row(db, event_id, id, now, |stored| {
        let is_current = I::Entity::get_identity(&stored).revision == expected_revision;
        is_current.then_some(input).ok_or_else(|| create_stale_edit_error(I::Entity::NOUN))
    })
    .await
}

/// Saves the result of `create_input`, which receives the stored row while the event is locked.
pub async fn edit_stored_row<I: ContentInput>(
    db: &DatabaseConnection,
    event_id: Uuid,
    id: Uuid,
    now: OffsetDateTime,
    create_input: impl FnOnce(ModelOf<I>) -> Result<I, AppError>,
) -> Result<ModelOf<I>, AppError> {
    let transaction = db.begin().await?;
    let change = ContentChange::begin(&transaction, event_id, now).await?;
    let stored = get_content::<I::Entity>(&transaction, event_id, id).await?;
    let external_id = I::Entity::get_identity(&stored).external_id;
    let row = save_row(change, RowEdit { id, external_id, input: create_input(stored)? }).await?;
    transaction.commit().await?;
    Ok(row)
}

async fn save_row<I: ContentInput>(
    mut change: ContentChange<'_>,
    edit: RowEdit<I>,
) -> Result<ModelOf<I>, AppError> {
    let id = edit.id;
    save_rows(&mut change, vec![edit]).await?;
    let row = get_content::<I::Entity>(change.transaction, change.event.id, id).await?;
    change.finish().await?;
    Ok(row)
}

/// The lock blocks new rows that reference this one, so a check for references holds until the deletion.
pub async fn lock_row<E: ContentEntity>(change: &ContentChange<'_>, id: Uuid) -> Result<E::Model, AppError> {
    let query = select_in_event::<E>(change.event.id).filter(E::ID_COLUMN.eq(id)).lock_exclusive();
    query.one(change.transaction).await?.ok_or_else(create_not_found_error::<E>)
}

/// Deletes a row that `lock_row` returned, and finishes `change`.
pub async fn delete_row<E: ContentEntity>(mut change: ContentChange<'_>, id: Uuid) -> Result<(), AppError> {
    E::delete_many().filter(E::ID_COLUMN.eq(id)).exec(change.transaction).await?;
    change.record_deletion(id).await?;
    change.finish().await
}
