use askama::Template;
use axum::extract::State;
use axum::response::Response;

use crate::back_office::access::VerifiedForm;
use crate::back_office::context::{EventView, Shell};
use crate::back_office::display::labels::Labelled;
use crate::back_office::display::text;
use crate::back_office::flash::redirect_with_outcome;
use crate::back_office::response::{PageResult, render_page};
use crate::services::votes::{self, ExhibitorTally, SizeTally};
use crate::state::AppState;

/// The rest of each ranking is collapsed.
const VISIBLE_BOOTH_COUNT: usize = 10;

#[derive(Template)]
#[template(path = "back_office/voting.html")]
struct VotingPage {
    shell: Shell,
    event: EventView,
    tallies: Vec<SizeTally>,
    has_opened: bool,
    has_closed: bool,
}

impl VotingPage {
    fn is_winner(&self, exhibitor: &ExhibitorTally) -> bool {
        self.event.winning_exhibitor_ids.as_ref().is_some_and(|ids| ids.contains(&exhibitor.exhibitor_id))
    }

    /// False before publication, and after a withdrawal or cancellation has changed the leaders.
    fn are_leaders_published(&self) -> bool {
        let leaders: Vec<_> = self.tallies.iter().flat_map(SizeTally::list_leaders).collect();
        self.event.winning_exhibitor_ids.as_ref().is_some_and(|ids| ids.len() == leaders.len())
            && leaders.iter().all(|leader| self.is_winner(leader))
    }
}

pub async fn show_tallies(State(state): State<AppState>, shell: Shell, event: EventView) -> PageResult {
    let now = state.clock.now();
    render_page(VotingPage {
        tallies: votes::list_tallies(&state.db, event.id).await?,
        has_opened: now >= event.voting_opens_at,
        has_closed: votes::is_voting_closed(&event, now),
        shell,
        event,
    })
}

pub async fn publish_winners(State(state): State<AppState>, event: EventView, _: VerifiedForm) -> Response {
    let outcome = votes::publish_winners(&state.db, event.id, state.clock.now()).await;
    redirect_with_outcome(
        &event.get_url("/voting"),
        outcome,
        "Winners published. Booth Voting in the app now shows them.",
    )
}

fn count_votes(tally: &SizeTally) -> i64 {
    tally.exhibitors.iter().map(|exhibitor| exhibitor.vote_count).sum()
}

/// Tied exhibitors share a rank.
fn get_rank(tally: &SizeTally, exhibitor: &ExhibitorTally) -> usize {
    tally.exhibitors.partition_point(|other| other.vote_count > exhibitor.vote_count) + 1
}

fn get_percentage_of_leader(tally: &SizeTally, exhibitor: &ExhibitorTally) -> f64 {
    text::calculate_percentage(
        exhibitor.vote_count.cast_unsigned(),
        tally.exhibitors[0].vote_count.cast_unsigned(),
    )
}
