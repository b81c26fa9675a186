//! The columns and axes of one day's arrivals.

use std::collections::BTreeMap;

use time::{Date, Duration, OffsetDateTime};

use crate::back_office::context::EventView;
use crate::back_office::display::text::calculate_percentage;
use crate::error::AppError;
use crate::services::event_time::to_event_time;
use crate::services::reports::registrations::ARRIVAL_INTERVAL;

/// Keeps the first columns of a morning from filling the chart.
const MIN_DURATION: Duration = Duration::hours(8);
const MAX_TIME_LABEL_COUNT: usize = 12;
const GRID_STEP_COUNT: u64 = 4;
/// The part of each interval's width that its column fills.
const COLUMN_FILL_RATIO: f64 = 0.8;

pub struct ArrivalChart {
    /// Each day that has arrivals, with its first interval.
    pub days: BTreeMap<Date, OffsetDateTime>,
    pub shown_day: Date,
    pub total_count: u64,
    pub busiest_interval: OffsetDateTime,
    pub columns: Vec<ChartColumn>,
    pub grid_lines: Vec<GridLine>,
}

/// Positions and sizes are percentages of the chart.
pub struct ChartColumn {
    pub starts_at: OffsetDateTime,
    pub count: u64,
    pub has_time_label: bool,
    pub left: f64,
    pub width: f64,
    pub height: f64,
}

pub struct GridLine {
    pub count: u64,
    pub top: f64,
}

/// Charts `requested_day` if it has arrivals, else the latest day that does. `None` without arrivals.
pub fn create_chart(
    event: &EventView,
    arrivals: &BTreeMap<OffsetDateTime, u64>,
    requested_day: Option<Date>,
) -> Result<Option<ArrivalChart>, AppError> {
    let mut intervals_by_day: BTreeMap<Date, Vec<OffsetDateTime>> = BTreeMap::new();
    for &starts_at in arrivals.keys() {
        let local_start = to_event_time(event, starts_at)?;
        intervals_by_day.entry(local_start.date()).or_default().push(local_start);
    }
    let requested = requested_day.and_then(|day| intervals_by_day.get_key_value(&day));
    let Some((&shown_day, intervals)) = requested.or(intervals_by_day.last_key_value()) else {
        return Ok(None);
    };

    let busiest_interval =
        intervals.iter().copied().max_by_key(|starts_at| arrivals[starts_at]).unwrap_or(intervals[0]);
    let grid_step = calculate_grid_step(arrivals[&busiest_interval]);
    let axis_maximum = grid_step * GRID_STEP_COUNT;
    let create_grid_line = |count| GridLine { count, top: 100.0 - calculate_percentage(count, axis_maximum) };
    let start = intervals[0].truncate_to_hour();
    let duration =
        MIN_DURATION.max(intervals[intervals.len() - 1].truncate_to_hour() + Duration::HOUR - start);
    Ok(Some(ArrivalChart {
        days: intervals_by_day.iter().map(|(day, intervals)| (*day, intervals[0])).collect(),
        shown_day,
        total_count: intervals.iter().map(|starts_at| arrivals[starts_at]).sum(),
        busiest_interval,
        columns: create_columns(arrivals, start, duration, axis_maximum),
        grid_lines: (0..=GRID_STEP_COUNT).map(|index| create_grid_line(index * grid_step)).collect(),
    }))
}

fn create_columns(
    arrivals: &BTreeMap<OffsetDateTime, u64>,
    start: OffsetDateTime,
    duration: Duration,
    axis_maximum: u64,
) -> Vec<ChartColumn> {
    let column_count = (duration / ARRIVAL_INTERVAL) as usize;
    let hours_per_label = (duration.whole_hours() as usize).div_ceil(MAX_TIME_LABEL_COUNT);
    let columns_per_label = hours_per_label * (Duration::HOUR / ARRIVAL_INTERVAL) as usize;
    let interval_width = 100.0 / column_count as f64;
    let create_column = |index: usize| {
        let starts_at = start + ARRIVAL_INTERVAL * index as u32;
        let count = arrivals.get(&starts_at).copied().unwrap_or(0);
        ChartColumn {
            starts_at,
            count,
            has_time_label: index.is_multiple_of(columns_per_label),
            left: index as f64 * interval_width,
            width: interval_width * COLUMN_FILL_RATIO,
            height: calculate_percentage(count, axis_maximum),
        }
    };
    (0..column_count).map(create_column).collect()
}

/// Returns the smallest step with one significant digit whose grid reaches `max_count`.
fn calculate_grid_step(max_count: u64) -> u64 {
    let min_step = max_count.div_ceil(GRID_STEP_COUNT).max(1);
    min_step.next_multiple_of(10_u64.pow(min_step.ilog10()))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn calculate_grid_step_rounds_up_to_one_significant_digit() {
        assert_eq!([1, 4, 5, 83, 400, 1234].map(calculate_grid_step), [1, 1, 2, 30, 100, 400]);
    }
}
