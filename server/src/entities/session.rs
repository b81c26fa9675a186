use sea_orm::entity::prelude::*;
use time::OffsetDateTime;

use super::enums::{CpdCategory, SessionStatus, Stream};

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "sessions")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub event_id: Uuid,
    pub external_id: Option<String>,
    pub title: String,
    pub description: String,
    pub stream: Stream,
    pub starts_at: OffsetDateTime,
    pub ends_at: OffsetDateTime,
    pub room: String,
    pub cpd_hours: f64,
    pub cpd_category: Option<CpdCategory>,
    pub speaker_ids: Vec<Uuid>,
    pub capacity: Option<i32>,
    pub status: SessionStatus,
    pub previous_starts_at: Option<OffsetDateTime>,
    pub previous_room: Option<String>,
    pub revision: i64,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(belongs_to = "super::event::Entity", from = "Column::EventId", to = "super::event::Column::Id")]
    Event,
}

impl Related<super::event::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Event.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
