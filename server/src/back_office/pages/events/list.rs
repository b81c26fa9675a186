use askama::Template;
use axum::extract::State;

use crate::back_office::context::{EventView, Shell};
use crate::back_office::display::text;
use crate::back_office::response::{PageResult, render_page};
use crate::services::{event_time, reports};
use crate::state::AppState;

struct EventCard {
    event: EventView,
    registration_count: u64,
}

#[derive(Template)]
#[template(path = "back_office/events/list.html")]
struct ListPage {
    shell: Shell,
    current_cards: Vec<EventCard>,
    past_cards: Vec<EventCard>,
}

pub async fn show_list(State(state): State<AppState>, shell: Shell) -> PageResult {
    let (mut current_cards, mut past_cards) = (Vec::new(), Vec::new());
    for (event, registration_count) in reports::events::list_events(&state.db).await? {
        let has_ended = event_time::has_event_ended(&event, state.clock.now())?;
        let cards = if has_ended { &mut past_cards } else { &mut current_cards };
        cards.push(EventCard { event: EventView(event), registration_count });
    }
    past_cards.reverse();
    render_page(ListPage { shell, current_cards, past_cards })
}
