use sea_orm::entity::prelude::*;
use time::OffsetDateTime;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "meeting_slots")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub exhibitor_id: Uuid,
    pub publisher_user_id: Uuid,
    pub starts_at: OffsetDateTime,
    pub ends_at: OffsetDateTime,
    pub booked_registration_id: Option<Uuid>,
    pub created_at: OffsetDateTime,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "super::exhibitor::Entity",
        from = "Column::ExhibitorId",
        to = "super::exhibitor::Column::Id"
    )]
    Exhibitor,
    #[sea_orm(
        belongs_to = "super::user::Entity",
        from = "Column::PublisherUserId",
        to = "super::user::Column::Id"
    )]
    User,
    #[sea_orm(
        belongs_to = "super::registration::Entity",
        from = "Column::BookedRegistrationId",
        to = "super::registration::Column::Id"
    )]
    Registration,
}

impl Related<super::exhibitor::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Exhibitor.def()
    }
}

impl Related<super::user::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::User.def()
    }
}

impl Related<super::registration::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Registration.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
