use sea_orm::entity::prelude::*;
use time::{Date, OffsetDateTime};

use super::enums::City;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "events")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub slug: String,
    pub name: String,
    pub city: City,
    pub venue_name: String,
    pub start_date: Date,
    pub end_date: Date,
    pub timezone: String,
    pub venue_lat: f64,
    pub venue_lng: f64,
    pub geofence_meters: i32,
    pub voting_opens_at: OffsetDateTime,
    pub voting_closes_at: OffsetDateTime,
    pub winning_exhibitor_ids: Option<Vec<Uuid>>,
    pub check_in_code: String,
    pub cpd_provider: String,
    pub is_published: bool,
    pub revision: i64,
}

impl Model {
    pub fn includes_date(&self, date: Date) -> bool {
        (self.start_date..=self.end_date).contains(&date)
    }
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
