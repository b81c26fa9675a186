use time::macros::datetime;

use super::RowMatch::{Ambiguous, Duplicate, Edit, New};
use super::*;

const THURSDAY_9AM: OffsetDateTime = datetime!(2027-03-18 9:00 +11);
const THURSDAY_11AM: OffsetDateTime = datetime!(2027-03-18 11:00 +11);
const THURSDAY_2PM: OffsetDateTime = datetime!(2027-03-18 14:00 +11);
const FRIDAY_9AM: OffsetDateTime = datetime!(2027-03-19 9:00 +11);

fn create_session(title: &str, starts_at: OffsetDateTime) -> FileEntry {
    create_session_in("Theatre A", title, starts_at)
}

fn create_session_in(room: &str, title: &str, starts_at: OffsetDateTime) -> FileEntry {
    FileEntry { external_id: None, key: MatchKey::new(title, Some(room), Some(starts_at)) }
}

fn create_exhibitor(name: &str, booth_number: &str) -> FileEntry {
    FileEntry { external_id: None, key: MatchKey::new(name, Some(booth_number), None) }
}

fn create_speaker(name: &str) -> FileEntry {
    FileEntry { external_id: None, key: MatchKey::new(name, None, None) }
}

impl FileEntry {
    fn with_id(self, external_id: impl ToString) -> Self {
        Self { external_id: Some(external_id.to_string()), ..self }
    }
}

/// The id of each stored row is its index.
fn match_entries<const S: usize, const F: usize>(
    stored: [FileEntry; S],
    file: [FileEntry; F],
) -> Vec<RowMatch> {
    let stored: Vec<_> = (stored.into_iter().zip(0..))
        .map(|(FileEntry { external_id, key }, index)| StoredEntry {
            id: Uuid::from_u128(index),
            external_id,
            key,
        })
        .collect();
    match_rows(&file, &stored)
}

#[test]
fn external_id_matches_when_every_other_value_differs() {
    let stored = [create_session("CPR", THURSDAY_9AM).with_id("S1")];

    let matches = match_entries(stored, [create_session("First aid", FRIDAY_9AM).with_id("S1")]);

    assert_eq!(matches, [Edit { stored_index: 0 }]);
}

#[test]
fn stored_id_matches_as_external_id() {
    let matches = match_entries([create_speaker("Jo Li")], [create_speaker("Jo Lee").with_id(Uuid::nil())]);

    assert_eq!(matches, [Edit { stored_index: 0 }]);
}

#[test]
fn name_matches_regardless_of_case_spacing_and_apostrophe_style() {
    let matches = match_entries([create_speaker("Liam O'Shea")], [create_speaker("LIAM\u{a0} O’Shea")]);

    assert_eq!(matches, [Edit { stored_index: 0 }]);
}

#[test]
fn repeated_titles_match_by_start_time() {
    let stored = [create_session("CPR", THURSDAY_9AM), create_session("CPR", THURSDAY_2PM)];
    let file = [create_session_in("Room 2", "CPR", THURSDAY_2PM), create_session("CPR", THURSDAY_11AM)];

    assert_eq!(match_entries(stored, file), [Edit { stored_index: 1 }, Edit { stored_index: 0 }]);
}

#[test]
fn simultaneous_repeats_match_by_room() {
    let stored = ["Hall 1", "Hall 2"].map(|room| create_session_in(room, "Tea", THURSDAY_11AM));
    let file = ["Hall 2", "Hall 1"].map(|room| create_session_in(room, "Tea", THURSDAY_11AM));

    assert_eq!(match_entries(stored, file), [Edit { stored_index: 1 }, Edit { stored_index: 0 }]);
}

#[test]
fn additional_repeat_is_new_when_file_has_stored_one() {
    let file = [create_session("CPR", FRIDAY_9AM), create_session("CPR", THURSDAY_9AM)];

    let matches = match_entries([create_session("CPR", THURSDAY_9AM)], file);

    assert_eq!(matches, [New, Edit { stored_index: 0 }]);
}

#[test]
fn session_moves_to_another_date_when_file_covers_both() {
    let file = [create_session("CPR", FRIDAY_9AM), create_session("Keynote", THURSDAY_9AM)];

    let matches = match_entries([create_session("CPR", THURSDAY_9AM)], file);

    assert_eq!(matches, [Edit { stored_index: 0 }, New]);
}

#[test]
fn title_stored_on_date_absent_from_file_is_ambiguous() {
    let matches = match_entries([create_session("CPR", THURSDAY_9AM)], [create_session("CPR", FRIDAY_9AM)]);

    assert_eq!(matches, [Ambiguous { stored_index: 0 }]);
}

#[test]
fn new_time_for_one_of_two_repeats_is_ambiguous() {
    let stored = [create_session("CPR", THURSDAY_9AM), create_session("CPR", THURSDAY_2PM)];

    assert_eq!(
        match_entries(stored, [create_session("CPR", THURSDAY_11AM)]),
        [Ambiguous { stored_index: 0 }]
    );
}

#[test]
fn new_title_with_room_and_start_of_absent_session_is_ambiguous() {
    let matches =
        match_entries([create_session("CPR", THURSDAY_9AM)], [create_session("First aid", THURSDAY_9AM)]);

    assert_eq!(matches, [Ambiguous { stored_index: 0 }]);
}

#[test]
fn new_name_at_booth_of_absent_exhibitor_is_ambiguous() {
    let matches = match_entries([create_exhibitor("Acacia", "A12")], [create_exhibitor("Acacia Ltd", "a12")]);

    assert_eq!(matches, [Ambiguous { stored_index: 0 }]);
}

#[test]
fn new_name_at_booth_of_listed_exhibitor_is_new() {
    let file = [create_exhibitor("Banksia", "A12"), create_exhibitor("Acacia", "B3")];

    assert_eq!(match_entries([create_exhibitor("Acacia", "A12")], file), [New, Edit { stored_index: 0 }]);
}

#[test]
fn new_external_id_adds_otherwise_ambiguous_row() {
    let file = [create_session("CPR", FRIDAY_9AM).with_id("friday-cpr")];

    assert_eq!(match_entries([create_session("CPR", THURSDAY_9AM)], file), [New]);
}

#[test]
fn new_external_id_matches_identical_row_stored_without_one() {
    let matches = match_entries([create_speaker("Jo Li")], [create_speaker("Jo Li").with_id("7")]);

    assert_eq!(matches, [Edit { stored_index: 0 }]);
}

#[test]
fn new_external_id_does_not_match_row_stored_with_another() {
    let matches =
        match_entries([create_speaker("Jo Li").with_id("6")], [create_speaker("Jo Li").with_id("7")]);

    assert_eq!(matches, [New]);
}

#[test]
fn identical_rows_are_duplicates() {
    let matches = match_entries([], [create_speaker("Jo Li"), create_speaker("jo li")]);

    assert_eq!(matches, [New, Duplicate { file_index: 0 }]);
}

#[test]
fn repeated_external_id_is_duplicate() {
    let matches =
        match_entries([], [create_speaker("Jo Li").with_id("7"), create_speaker("Al Ng").with_id("7")]);

    assert_eq!(matches, [New, Duplicate { file_index: 0 }]);
}

#[test]
fn id_and_external_id_of_one_stored_row_are_duplicates() {
    let file = [create_speaker("Jo Li").with_id("7"), create_speaker("Al Ng").with_id(Uuid::nil())];

    let matches = match_entries([create_speaker("Jo Li").with_id("7")], file);

    assert_eq!(matches, [Edit { stored_index: 0 }, Duplicate { file_index: 0 }]);
}
