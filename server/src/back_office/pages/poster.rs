//! The venue poster for self check-in.

use askama::Template;
use axum::extract::State;
use axum::response::Response;

use crate::back_office::access::VerifiedForm;
use crate::back_office::context::{EventView, Shell};
use crate::back_office::display::qr_code::render_qr_code;
use crate::back_office::display::text;
use crate::back_office::flash::redirect_with_outcome;
use crate::back_office::response::{PageResult, render_page};
use crate::services::content_editing;
use crate::state::AppState;

#[derive(Template)]
#[template(path = "back_office/poster.html")]
struct PosterPage {
    shell: Shell,
    event: EventView,
    qr_code: String,
}

pub async fn show_poster(shell: Shell, event: EventView) -> PageResult {
    render_page(PosterPage { qr_code: render_qr_code(&event.check_in_code)?, shell, event })
}

pub async fn rotate_code(State(state): State<AppState>, event: EventView, _: VerifiedForm) -> Response {
    let outcome = content_editing::rotate_check_in_code(&state.db, event.id, state.clock.now()).await;
    redirect_with_outcome(
        &event.get_url("/poster"),
        outcome,
        "Code changed. Print the new poster and replace the old ones.",
    )
}
