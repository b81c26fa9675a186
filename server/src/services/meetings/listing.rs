//! Reads slots and meetings as one user may see them.

use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, EntityTrait, JoinType, QueryFilter, QueryOrder, QuerySelect,
    RelationTrait,
};
use time::OffsetDateTime;
use uuid::Uuid;

use crate::entities::meeting_slot::{self, Column, Entity};
use crate::entities::{event, exhibitor, registration};
use crate::error::AppError;
use crate::services::{published_content, roles};

/// A slot in relation to the user who requested it.
pub struct SlotView {
    pub slot: meeting_slot::Model,
    pub is_available: bool,
    pub is_own_slot: bool,
    pub is_own_booking: bool,
    /// `None` for a free slot, and for every slot unless the user is the exhibitor's staff.
    pub attendee: Option<registration::Model>,
}

impl SlotView {
    /// Returns a view that does not reveal who booked `slot`.
    pub(super) fn new(slot: meeting_slot::Model, user_id: Uuid, now: OffsetDateTime) -> Self {
        Self {
            is_available: slot.booked_registration_id.is_none() && slot.starts_at > now,
            is_own_slot: slot.publisher_user_id == user_id,
            is_own_booking: false,
            attendee: None,
            slot,
        }
    }
}

/// A booked slot.
pub struct Meeting {
    pub slot: meeting_slot::Model,
    pub exhibitor: exhibitor::Model,
    pub attendee: registration::Model,
}

/// Lists the slots of all of an exhibitor's representatives by start time.
pub async fn list_slots(
    db: &impl ConnectionTrait,
    user_id: Uuid,
    exhibitor_id: Uuid,
    now: OffsetDateTime,
) -> Result<Vec<SlotView>, AppError> {
    let is_staff = roles::is_exhibitor_staff(db, user_id, exhibitor_id).await?;
    if !is_staff {
        published_content::get_exhibitor(db, exhibitor_id).await?;
    }

    let rows = Entity::find()
        .find_also_related(registration::Entity)
        .filter(Column::ExhibitorId.eq(exhibitor_id))
        .order_by_asc(Column::StartsAt)
        .order_by_asc(Column::Id)
        .all(db)
        .await?;
    let views = rows.into_iter().map(|(slot, attendee)| SlotView {
        is_own_booking: attendee.as_ref().is_some_and(|attendee| attendee.user_id == user_id),
        attendee: attendee.filter(|_| is_staff),
        ..SlotView::new(slot, user_id, now)
    });
    Ok(views.collect())
}

/// Lists the meetings at published events in which the user is the attendee or the representative.
pub async fn list_meetings(db: &impl ConnectionTrait, user_id: Uuid) -> Result<Vec<Meeting>, AppError> {
    // Inside an OR, PostgreSQL uses an index for `= ANY(ARRAY(subquery))` but not for `IN (subquery)`.
    let is_attendee = Expr::cust_with_values(
        "booked_registration_id = ANY(ARRAY(SELECT id FROM registrations WHERE user_id = $1))",
        [user_id],
    );
    let rows = Entity::find()
        .find_also_related(exhibitor::Entity)
        .find_also_related(registration::Entity)
        .join(JoinType::InnerJoin, exhibitor::Relation::Event.def())
        .filter(Condition::any().add(is_attendee).add(Column::PublisherUserId.eq(user_id)))
        .filter(Column::BookedRegistrationId.is_not_null())
        .filter(event::Column::IsPublished.eq(true))
        .all(db)
        .await?;
    let meetings = rows.into_iter().filter_map(|(slot, exhibitor, attendee)| {
        Some(Meeting { slot, exhibitor: exhibitor?, attendee: attendee? })
    });
    Ok(meetings.collect())
}
