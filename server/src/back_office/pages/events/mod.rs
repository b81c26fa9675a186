pub mod list;
pub mod settings;

use axum::extract::State;
use axum::response::{Redirect, Response};

use crate::back_office::access::VerifiedForm;
use crate::back_office::context::EventView;
use crate::back_office::flash::redirect_with_outcome;
use crate::services::content_editing::set_event_published;
use crate::state::AppState;

pub async fn redirect_to_dashboard(event: EventView) -> Redirect {
    Redirect::to(&event.get_url("/dashboard"))
}

pub async fn publish_event(State(state): State<AppState>, event: EventView, _: VerifiedForm) -> Response {
    let outcome = set_event_published(&state.db, event.id, true, state.clock.now()).await;
    redirect_with_outcome(&event.get_url("/dashboard"), outcome, "Published. The event is now in the app.")
}

pub async fn unpublish_event(State(state): State<AppState>, event: EventView, _: VerifiedForm) -> Response {
    let outcome = set_event_published(&state.db, event.id, false, state.clock.now()).await;
    redirect_with_outcome(
        &event.get_url("/settings"),
        outcome,
        "Unpublished. The app no longer shows the event.",
    )
}
