//! An event's dashboard, and the full list of session demand.

mod arrival_chart;

use std::cmp::Reverse;
use std::collections::HashMap;
use std::hash::Hash;

use arrival_chart::ArrivalChart;
use askama::Template;
use axum::extract::State;
use serde::Deserialize;
use time::Date;

use crate::back_office::context::{EventView, PageQuery, Shell};
use crate::back_office::display::labels::Labelled;
use crate::back_office::display::text;
use crate::back_office::response::{PageResult, render_page};
use crate::services::reports::events::{self, ContentCounts};
use crate::services::reports::listing::{ListQuery, Page, Pagination};
use crate::services::reports::registrations::{self, RegistrationSummary};
use crate::services::reports::session_demand::{self, SessionDemand};
use crate::state::AppState;

const DASHBOARD_SESSION_COUNT: usize = 6;

#[derive(Deserialize)]
pub struct DashboardQuery {
    /// The day of the arrival chart.
    day: Option<Date>,
}

struct Bar {
    label: String,
    count: u64,
    percentage_of_total: f64,
    percentage_of_longest: f64,
}

#[derive(Template)]
#[template(path = "back_office/dashboard/overview.html")]
struct DashboardPage {
    shell: Shell,
    event: EventView,
    counts: ContentCounts,
    summary: RegistrationSummary,
    checked_in_percentage: f64,
    job_role_bars: Vec<Bar>,
    state_bars: Vec<Bar>,
    arrival_chart: Option<ArrivalChart>,
    demand: Vec<SessionDemand>,
}

#[derive(Template)]
#[template(path = "back_office/dashboard/demand.html")]
struct DemandPage {
    shell: Shell,
    event: EventView,
    query: ListQuery,
    page: Page<SessionDemand>,
}

pub async fn show_dashboard(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    PageQuery(query): PageQuery<DashboardQuery>,
) -> PageResult {
    let (counts, summary, arrivals, mut sessions) = tokio::try_join!(
        events::count_content(&state.db, event.id),
        registrations::summarise_registrations(&state.db, event.id),
        registrations::count_arrivals(&state.db, event.id),
        session_demand::rank_sessions(&state.db, event.id, ""),
    )?;
    sessions.truncate(DASHBOARD_SESSION_COUNT);
    render_page(DashboardPage {
        checked_in_percentage: text::calculate_percentage(summary.checked_in_count, summary.active_count),
        job_role_bars: create_bars(&summary.counts_by_job_role),
        state_bars: create_bars(&summary.counts_by_state),
        arrival_chart: arrival_chart::create_chart(&event, &arrivals, query.day)?,
        demand: session_demand::count_attendance(&state.db, &sessions).await?,
        shell,
        event,
        counts,
        summary,
    })
}

pub async fn show_demand(
    State(state): State<AppState>,
    shell: Shell,
    event: EventView,
    PageQuery(query): PageQuery<ListQuery>,
) -> PageResult {
    let sessions = session_demand::rank_sessions(&state.db, event.id, &query.search).await?;
    let pagination = Pagination::new(query.page, sessions.len() as u64);
    let shown_range = pagination.get_start_offset() as usize..pagination.get_end_offset() as usize;
    let items = session_demand::count_attendance(&state.db, &sessions[shown_range]).await?;
    render_page(DemandPage { shell, event, query, page: Page { items, pagination } })
}

/// Returns one bar per variant, longest first.
fn create_bars<E: Labelled + Eq + Hash>(counts: &HashMap<E, u64>) -> Vec<Bar> {
    let total_count = counts.values().sum();
    let max_count = counts.values().copied().max().unwrap_or(0);
    let create_bar = |variant: E| {
        let count = counts.get(&variant).copied().unwrap_or(0);
        Bar {
            label: variant.get_label(),
            count,
            percentage_of_total: text::calculate_percentage(count, total_count),
            percentage_of_longest: text::calculate_percentage(count, max_count),
        }
    };
    let mut bars: Vec<Bar> = E::iter().map(create_bar).collect();
    bars.sort_by_key(|bar| Reverse(bar.count));
    bars
}
