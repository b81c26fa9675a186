use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use time::Time;
use time::macros::{date, datetime, time};

use super::*;

fn get_sydney_zone() -> TimeZone {
    TimeZone::get("Australia/Sydney").unwrap()
}

fn parse_time_of_day(text: &str) -> Result<Time, &'static str> {
    parse_time(text).map(|time| Time::MIDNIGHT + time.since_midnight)
}

fn resolve_end(date: Date, start: &str, end: &str) -> Result<OffsetDateTime, &'static str> {
    let starts_at = to_instant(date, parse_time(start)?, &get_sydney_zone())?;
    to_end_instant(date, starts_at, parse_time(end)?, &get_sydney_zone())
}

#[test]
fn parse_date_accepts_typed_and_spreadsheet_formats() {
    for text in [
        "18/3/27",
        "18.03.2027",
        "18-Mar-27",
        "18 march 2027",
        "Thursday, 18 March 2027",
        "Thurs 18th of March, 2027",
        "March 18, 2027",
        "2027/03/18",
        "20270318",
        "2027-03-18T00:00:00",
        "18/03/2027 12:00:00 AM",
        " 18\u{a0}Mar 2027 ",
    ] {
        assert_eq!(parse_date(text), Ok(date!(2027 - 03 - 18)), "{text}");
    }
}

#[test]
fn parse_date_reads_day_before_month() {
    assert_eq!(parse_date("3/04/2027"), Ok(date!(2027 - 04 - 03)));
}

#[test]
fn parse_date_names_the_cause_of_a_rejection() {
    for (text, expected_cause) in [
        ("7/25/2027", "day before the month"),
        ("29/2/2027", "does not exist"),
        ("18 March", "with its year"),
        ("18/3/1927", "2000 to 2099"),
        ("Friday 18 March 2027", "day of the week"),
        ("18/3/2027 9:30", "without a time"),
        ("46464", "Format the cell as a date"),
    ] {
        assert!(parse_date(text).unwrap_err().contains(expected_cause), "{text}");
    }
}

#[test]
fn parse_date_rejects_range_of_days() {
    assert!(parse_date("10-12 March 2027").is_err());
}

#[test]
fn parse_time_accepts_typed_and_spreadsheet_formats() {
    for (text, expected_time) in [
        ("9:30", time!(9:30)),
        ("9.30am", time!(9:30)),
        ("9:30 a.m.", time!(9:30)),
        ("0930", time!(9:30)),
        ("09:30:00.000", time!(9:30)),
        ("2 PM", time!(14:00)),
        ("2:00:00\u{202f}pm", time!(14:00)),
        ("14:00 pm", time!(14:00)),
        ("12:15am", time!(0:15)),
        ("Noon", time!(12:00)),
    ] {
        assert_eq!(parse_time_of_day(text), Ok(expected_time), "{text}");
    }
}

#[test]
fn parse_time_rejects_other_text() {
    for text in ["", "TBC", "9.3", "9:60", "25:00", "24:01", "13:00 am", "9:30-10:30", "9:30+99", "-9:30"] {
        assert!(parse_time(text).is_err(), "{text}");
    }
}

#[test]
fn parse_start_time_rejects_time_that_could_be_am_or_pm() {
    for text in ["1:00", "2", "3.30", "5:59:00"] {
        assert!(parse_start_time(text).unwrap_err().contains("am or pm"), "{text}");
    }
}

#[test]
fn parse_start_time_accepts_unambiguous_early_time() {
    for text in ["0:59", "02:00", "2am", "2:00 pm", "6:00"] {
        assert!(parse_start_time(text).is_ok(), "{text}");
    }
}

#[test]
fn parse_instant_reads_local_time_and_explicit_offsets() {
    for text in [
        "18/3/2027 9:30",
        "18 March 2027 at 9.30am",
        "2027-03-18T09:30",
        "2027-03-17T22:30:00Z",
        "2027-03-17T17:30-05:00",
        "18/3/27 8:30 am AEST",
    ] {
        assert_eq!(parse_instant(text, &get_sydney_zone()), Ok(datetime!(2027-03-18 9:30 +11)), "{text}");
    }
}

#[test]
fn parse_instant_names_the_cause_of_a_rejection() {
    for (text, expected_cause) in [
        ("18/3/2027", "a date and a time"),
        ("3/10/2027 02:30", "daylight saving starts"),
        ("4/4/2027 02:30", "daylight saving ends"),
        ("9999-01-01T00:00Z", "2000 to 2099"),
    ] {
        assert!(parse_instant(text, &get_sydney_zone()).unwrap_err().contains(expected_cause), "{text}");
    }
}

#[test]
fn parse_instant_does_not_read_hour_as_missing_year() {
    for text in ["18 March 10:15", "18/3 10.15", "18/3 10 am"] {
        assert!(parse_instant(text, &get_sydney_zone()).is_err(), "{text}");
    }
}

#[test]
fn to_end_instant_reads_earlier_time_as_next_day() {
    assert_eq!(resolve_end(date!(2027 - 03 - 19), "22:00", "10:00"), Ok(datetime!(2027-03-20 10:00 +11)));
}

#[test]
fn to_end_instant_reads_midnight_as_end_of_day() {
    for end in ["midnight", "24:00", "0:00", "12am"] {
        assert_eq!(
            resolve_end(date!(2027 - 03 - 19), "7pm", end),
            Ok(datetime!(2027-03-20 0:00 +11)),
            "{end}"
        );
    }
}

#[test]
fn to_end_instant_rejects_more_than_12_hours_overnight() {
    assert!(resolve_end(date!(2027 - 03 - 19), "22:00", "10:01").unwrap_err().contains("12 hours"));
}

#[test]
fn to_end_instant_rejects_end_equal_to_start() {
    assert!(resolve_end(date!(2027 - 03 - 19), "9:00", "9:00").is_err());
}

#[test]
fn to_end_instant_uses_offset_after_daylight_saving_ends() {
    assert_eq!(resolve_end(date!(2027 - 04 - 03), "22:00", "04:00"), Ok(datetime!(2027-04-04 4:00 +10)));
}

fn generate_instant() -> impl Strategy<Value = OffsetDateTime> {
    let range =
        datetime!(2000-01-02 0:00 UTC).unix_timestamp()..datetime!(2099-12-30 0:00 UTC).unix_timestamp();
    let repeated_hour =
        datetime!(2027-04-04 1:00 +11).unix_timestamp()..datetime!(2027-04-04 4:00 +10).unix_timestamp();
    prop_oneof![9 => range, 1 => repeated_hour]
        .prop_map(|second| OffsetDateTime::from_unix_timestamp(second).unwrap())
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 1000,
        rng_seed: RngSeed::Fixed(2027),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn parse_date_reads_any_date_in_each_format(instant in generate_instant()) {
        let (year, month, day) = instant.to_calendar_date();

        for text in [
            instant.date().to_string(),
            format_long_date(instant.date()),
            format!("{day}/{}/{:02}", month as u8, year % 100),
            format!("{day:02}.{:02}.{year}", month as u8),
            format!("{day}-{:.3}-{:02}", month.to_string(), year % 100),
            format!("{}, {month} {day}, {year}", instant.weekday()),
        ] {
            prop_assert_eq!(parse_date(&text), Ok(instant.date()), "{}", text);
        }
    }

    #[test]
    fn parse_time_reads_any_time_in_each_format(hour in 0..24_u8, minute in 0..60_u8) {
        let expected_time = Time::from_hms(hour, minute, 0).unwrap();
        let (clock_hour, suffix) = ((hour + 11) % 12 + 1, if hour < 12 { "am" } else { "PM" });

        for text in [
            format_time(expected_time),
            format!("{hour}:{minute:02}:00"),
            format!("{hour:02}{minute:02}"),
            format!("{clock_hour}.{minute:02}{suffix}"),
            format!("{clock_hour:02}:{minute:02} {suffix}"),
        ] {
            prop_assert_eq!(parse_time_of_day(&text), Ok(expected_time), "{}", text);
        }
    }

    #[test]
    fn parse_instant_reverses_format_instant(instant in generate_instant()) {
        let text = format_instant(instant, &get_sydney_zone());

        prop_assert_eq!(parse_instant(&text, &get_sydney_zone()), Ok(instant));
    }

    #[test]
    fn parse_time_returns_error_or_time_within_day(text in "[0-9:. +apmzé٣]{0,10}|\\PC{0,12}") {
        prop_assert!(parse_time(&text).ok().is_none_or(|time| time.since_midnight <= Duration::DAY));
    }

    #[test]
    fn parse_date_returns_error_or_supported_year(text in "(([0-9]{1,8}|Mar|Thu|th|é)[-/. ]?){0,5}|\\PC{0,20}") {
        prop_assert!(parse_date(&text).ok().is_none_or(|date| (2000..=2099).contains(&date.year())));
    }
}
