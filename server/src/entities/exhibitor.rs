use sea_orm::entity::prelude::*;

use super::enums::{BoothSize, ExhibitorStatus};

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "exhibitors")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub event_id: Uuid,
    pub external_id: Option<String>,
    pub name: String,
    pub description: String,
    pub categories: Vec<String>,
    pub booth_number: String,
    pub booth_size: BoothSize,
    pub products: Vec<String>,
    pub logo_key: Option<String>,
    pub status: ExhibitorStatus,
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
