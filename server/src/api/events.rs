use axum::Json;
use axum::extract::State;
use serde::Serialize;
use time::serde::rfc3339;
use time::{Date, OffsetDateTime};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::enums::City;
use crate::entities::event;
use crate::error::AppError;
use crate::extractors::AuthUser;
use crate::services::event_time::{self, UtcOffsetPeriod};
use crate::services::published_content;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Event)]
pub struct EventResponse {
    id: Uuid,
    slug: String,
    city: City,
    name: String,
    venue_name: String,
    start_date: Date,
    /// Inclusive.
    end_date: Date,
    timezone: String,
    /// Offsets of `timezone` from a year before the event to a year after it, in ascending order.
    utc_offsets: Vec<UtcOffsetResponse>,
    venue_lat: f64,
    venue_lng: f64,
    geofence_meters: i32,
    #[serde(with = "rfc3339")]
    voting_opens_at: OffsetDateTime,
    #[serde(with = "rfc3339")]
    voting_closes_at: OffsetDateTime,
    /// `null` until an organiser publishes the voting result.
    #[schema(required)]
    winning_exhibitor_ids: Option<Vec<Uuid>>,
    cpd_provider: String,
    revision: i64,
}

impl TryFrom<event::Model> for EventResponse {
    type Error = AppError;

    fn try_from(event: event::Model) -> Result<Self, AppError> {
        let utc_offsets = event_time::list_utc_offsets(&event)?.into_iter().map(Into::into).collect();
        Ok(Self {
            id: event.id,
            slug: event.slug,
            city: event.city,
            name: event.name,
            venue_name: event.venue_name,
            start_date: event.start_date,
            end_date: event.end_date,
            timezone: event.timezone,
            utc_offsets,
            venue_lat: event.venue_lat,
            venue_lng: event.venue_lng,
            geofence_meters: event.geofence_meters,
            voting_opens_at: event.voting_opens_at,
            voting_closes_at: event.voting_closes_at,
            winning_exhibitor_ids: event.winning_exhibitor_ids,
            cpd_provider: event.cpd_provider,
            revision: event.revision,
        })
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = UtcOffset)]
struct UtcOffsetResponse {
    #[serde(with = "rfc3339")]
    starts_at: OffsetDateTime,
    offset_minutes: i32,
}

impl From<UtcOffsetPeriod> for UtcOffsetResponse {
    fn from(period: UtcOffsetPeriod) -> Self {
        Self { starts_at: period.starts_at, offset_minutes: period.offset_minutes }
    }
}

/// List published events, past ones included
#[utoipa::path(get, path = "/events", responses((status = OK, body = Vec<EventResponse>)))]
pub async fn list_events(
    State(state): State<AppState>,
    _user: AuthUser,
) -> Result<Json<Vec<EventResponse>>, AppError> {
    let events = published_content::list_events(&state.db).await?;
    Ok(Json(events.into_iter().map(TryInto::try_into).collect::<Result<_, _>>()?))
}
