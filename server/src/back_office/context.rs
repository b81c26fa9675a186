//! Extractors for pages. Every rejection is the error page.

use std::fmt::Display;
use std::ops::Deref;

use axum::RequestPartsExt;
use axum::extract::{FromRequestParts, Path, Query};
use axum::http::Uri;
use axum::http::request::Parts;
use axum_extra::extract::CookieJar;
use serde::Deserialize;
use url::form_urlencoded;
use uuid::Uuid;

use super::access::AuthOrganiser;
use super::display::labels::Labelled;
use super::flash::{Flash, read_flash};
use super::response::PageError;
use crate::entities::event;
use crate::error::AppError;
use crate::services::reports;
use crate::state::AppState;

#[derive(FromRequestParts)]
#[from_request(via(Path), rejection(PageError))]
pub struct PagePath<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(Query), rejection(PageError))]
pub struct PageQuery<T>(pub T);

/// The route's `{id}` parameter.
#[derive(Deserialize, FromRequestParts)]
#[from_request(via(Path), rejection(PageError))]
pub struct RowPath {
    pub id: Uuid,
}

/// What the layout around each signed-in page needs.
pub struct Shell {
    pub organiser_email: String,
    pub csrf_token: String,
    pub flash: Option<Flash>,
    pub uri: Uri,
}

impl Shell {
    pub fn is_current_section(&self, section_path: impl AsRef<str>) -> bool {
        self.uri.path().starts_with(section_path.as_ref())
    }

    /// Returns the current query string with `name` set to `value`, or without `name` if `value` is empty.
    /// A change of any parameter but `page` returns to the first page.
    pub fn replace_parameter(&self, name: &str, value: impl Display) -> String {
        let pairs = form_urlencoded::parse(self.uri.query().unwrap_or_default().as_bytes());
        let new_pair = Some((name, value.to_string())).filter(|(_, value)| !value.is_empty());
        let query = form_urlencoded::Serializer::new(String::new())
            .extend_pairs(pairs.filter(|(key, _)| key != name && key != "page"))
            .extend_pairs(new_pair)
            .finish();
        format!("?{query}")
    }
}

impl FromRequestParts<AppState> for Shell {
    type Rejection = PageError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, PageError> {
        let organiser = AuthOrganiser::from_extensions(&parts.extensions)?;
        Ok(Self {
            organiser_email: organiser.email,
            csrf_token: state.keys.create_csrf_token(&organiser.cookie_token),
            flash: read_flash(&CookieJar::from_headers(&parts.headers)),
            uri: parts.uri.clone(),
        })
    }
}

/// An event as pages use it. As an extractor, it loads the event of the route's `{event_id}` parameter.
pub struct EventView(pub event::Model);

impl EventView {
    /// `subpath` is empty or starts with a slash.
    pub fn get_url(&self, subpath: impl Display) -> String {
        format!("/admin/events/{}{subpath}", self.id)
    }

    pub fn get_city_name(&self) -> String {
        self.city.get_label()
    }
}

impl Deref for EventView {
    type Target = event::Model;

    fn deref(&self) -> &event::Model {
        &self.0
    }
}

impl FromRequestParts<AppState> for EventView {
    type Rejection = PageError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, PageError> {
        Ok(Option::<Self>::from_request_parts(parts, state).await?.ok_or_else(AppError::unknown_route)?)
    }
}

/// `None` for a route with no `{event_id}`. An unknown id is still rejected.
impl axum::extract::OptionalFromRequestParts<AppState> for EventView {
    type Rejection = PageError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Option<Self>, PageError> {
        #[derive(Deserialize)]
        struct EventPath {
            event_id: Option<Uuid>,
        }
        let Path(EventPath { event_id: Some(event_id) }) = parts.extract().await? else {
            return Ok(None);
        };
        Ok(Some(Self(reports::events::get_event(&state.db, event_id).await?)))
    }
}
