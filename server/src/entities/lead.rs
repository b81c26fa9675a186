use sea_orm::entity::prelude::*;
use time::OffsetDateTime;

use super::enums::{JobRole, LeadRating};

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "leads")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub exhibitor_id: Uuid,
    pub registration_id: Option<Uuid>,
    pub name: String,
    pub company: String,
    pub job_role: JobRole,
    pub email: String,
    pub rating: Option<LeadRating>,
    pub scanned_at: Option<OffsetDateTime>,
    pub contact_requested_at: Option<OffsetDateTime>,
    pub meeting_booked_at: Option<OffsetDateTime>,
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
        belongs_to = "super::registration::Entity",
        from = "Column::RegistrationId",
        to = "super::registration::Column::Id"
    )]
    Registration,
}

impl Related<super::exhibitor::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Exhibitor.def()
    }
}

impl Related<super::registration::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Registration.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}
