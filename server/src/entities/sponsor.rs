use sea_orm::entity::prelude::*;

use super::enums::SponsorTier;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "sponsors")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub event_id: Uuid,
    pub external_id: Option<String>,
    pub name: String,
    pub tier: SponsorTier,
    pub blurb: String,
    pub logo_key: Option<String>,
    pub exhibitor_id: Option<Uuid>,
    pub revision: i64,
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
