//! Granting and revoking staff roles. A person holds at most one role per event.
//!
//! Writes hold the event's lock through `ContentChange`, but allocate no revision: roles are not synced content.

use std::collections::HashMap;

use sea_orm::sea_query::{Expr, OnConflict};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseConnection, EntityTrait, QueryFilter, QueryOrder, TransactionTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use super::content_change::ContentChange;
use super::{content_editing, leads, meetings};
use crate::entities::enums::Role;
use crate::entities::staff_role::{ActiveModel, Column, Entity, Model};
use crate::entities::{exhibitor, user};
use crate::error::AppError;
use crate::gateways::change_notifications::notify_user_changed;
use crate::values::email::Email;

/// Keeps a statement below PostgreSQL's limit of 65,535 parameters.
const ROLES_PER_STATEMENT: usize = 5000;

#[derive(Clone, Debug)]
pub struct StaffInput {
    pub email: Email,
    pub role: Role,
    pub exhibitor_id: Option<Uuid>,
}

impl StaffInput {
    pub fn to_validated_model(&self, event_id: Uuid) -> Result<Model, AppError> {
        match (self.role, self.exhibitor_id) {
            (Role::ExhibitorStaff, None) => {
                Err(AppError::invalid_field("exhibitorId", "Exhibitor staff need an exhibitor"))
            }
            (Role::KioskStaff, Some(_)) => {
                Err(AppError::invalid_field("exhibitorId", "Leave the exhibitor empty for kiosk staff"))
            }
            (role, exhibitor_id) => {
                Ok(Model { email: self.email.as_str().to_owned(), event_id, role, exhibitor_id })
            }
        }
    }
}

struct RoleChange {
    old_exhibitor_id: Option<Uuid>,
    new_exhibitor_id: Option<Uuid>,
}

pub async fn list_staff(db: &impl ConnectionTrait, event_id: Uuid) -> Result<Vec<Model>, AppError> {
    Ok(Entity::find().filter(Column::EventId.eq(event_id)).order_by_asc(Column::Email).all(db).await?)
}

/// Replaces any role that `input.email` holds at the event.
pub async fn grant_role(
    db: &DatabaseConnection,
    event_id: Uuid,
    input: StaffInput,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    let change = ContentChange::begin(&transaction, event_id, now).await?;
    grant_roles(&change, &[input]).await?;
    change.finish().await?;
    Ok(transaction.commit().await?)
}

/// The emails of `inputs` must be distinct.
pub async fn grant_roles(change: &ContentChange<'_>, inputs: &[StaffInput]) -> Result<(), AppError> {
    let (transaction, event_id) = (change.transaction, change.event.id);
    let exhibitor_ids = inputs.iter().filter_map(|input| input.exhibitor_id).collect();
    content_editing::require_references::<exhibitor::Entity>(
        transaction,
        event_id,
        exhibitor_ids,
        "exhibitorId",
    )
    .await?;

    let stored_roles = list_staff(transaction, event_id).await?;
    let stored_by_email: HashMap<&str, &Model> =
        stored_roles.iter().map(|role| (role.email.as_str(), role)).collect();
    let mut changed_roles = Vec::new();
    let mut changes_by_email = HashMap::new();
    for input in inputs {
        let role = input.to_validated_model(event_id)?;
        let stored = stored_by_email.get(input.email.as_str()).copied();
        if stored != Some(&role) {
            let old_exhibitor_id = stored.and_then(|stored| stored.exhibitor_id);
            let role_change = RoleChange { old_exhibitor_id, new_exhibitor_id: role.exhibitor_id };
            changes_by_email.insert(role.email.clone(), role_change);
            changed_roles.push(ActiveModel::from(role));
        }
    }

    let replace_role = OnConflict::columns([Column::Email, Column::EventId])
        .update_columns([Column::Role, Column::ExhibitorId])
        .to_owned();
    for chunk in changed_roles.chunks(ROLES_PER_STATEMENT) {
        Entity::insert_many(chunk.to_vec())
            .on_conflict(replace_role.clone())
            .exec_without_returning(transaction)
            .await?;
    }
    propagate_role_changes(change, changes_by_email).await
}

/// Succeeds when `email` holds no role at the event.
pub async fn revoke_role(
    db: &DatabaseConnection,
    event_id: Uuid,
    email: &Email,
    now: OffsetDateTime,
) -> Result<(), AppError> {
    let transaction = db.begin().await?;
    let change = ContentChange::begin(&transaction, event_id, now).await?;
    revoke_matching_roles(&change, Column::Email.eq(email.as_str())).await?;
    change.finish().await?;
    Ok(transaction.commit().await?)
}

pub async fn revoke_exhibitor_roles(change: &ContentChange<'_>, exhibitor_id: Uuid) -> Result<(), AppError> {
    revoke_matching_roles(change, Column::ExhibitorId.eq(exhibitor_id)).await
}

async fn revoke_matching_roles(change: &ContentChange<'_>, condition: Expr) -> Result<(), AppError> {
    let deletion = Entity::delete_many().filter(Column::EventId.eq(change.event.id)).filter(condition);
    let roles = deletion.exec_with_returning(change.transaction).await?;
    let changes_by_email = roles
        .into_iter()
        .map(|role| (role.email, RoleChange { old_exhibitor_id: role.exhibitor_id, new_exhibitor_id: None }))
        .collect();
    propagate_role_changes(change, changes_by_email).await
}

/// Applies each change to the person who has signed in with that email, and prompts their phones to reload.
async fn propagate_role_changes(
    change: &ContentChange<'_>,
    changes_by_email: HashMap<String, RoleChange>,
) -> Result<(), AppError> {
    let transaction = change.transaction;
    let emails: Vec<String> = changes_by_email.keys().cloned().collect();
    for user in user::Entity::find().filter(user::Column::Email.eq_any(emails)).all(transaction).await? {
        let role_change = &changes_by_email[&user.email];
        if let Some(exhibitor_id) = role_change.old_exhibitor_id {
            meetings::cancel_representative_meetings(transaction, user.id, exhibitor_id, change.now).await?;
        }
        if let Some(exhibitor_id) = role_change.new_exhibitor_id {
            leads::convert_connections_to_leads(transaction, user.id, exhibitor_id).await?;
        }
        notify_user_changed(transaction, user.id).await?;
    }
    Ok(())
}
