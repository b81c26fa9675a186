use sea_orm::entity::prelude::*;

use super::enums::Role;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "staff_roles")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub email: String,
    #[sea_orm(primary_key, auto_increment = false)]
    pub event_id: Uuid,
    pub role: Role,
    pub exhibitor_id: Option<Uuid>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(belongs_to = "super::event::Entity", from = "Column::EventId", to = "super::event::Column::Id")]
    Event,
    #[sea_orm(
        belongs_to = "super::exhibitor::Entity",
        from = "Column::ExhibitorId",
        to = "super::exhibitor::Column::Id"
    )]
    Exhibitor,
}

impl Related<super::event::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Event.def()
    }
}

impl Related<super::exhibitor::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Exhibitor.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
