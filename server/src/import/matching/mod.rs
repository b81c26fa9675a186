//! Decides which stored row each row of a file edits. Every step is linear in the number of rows.

use std::collections::{HashMap, HashSet};
use std::hash::Hash;

use time::{Date, OffsetDateTime};
use uuid::Uuid;

use super::name_index::normalise_name;

/// The values that identify a session, speaker, exhibitor or sponsor.
#[derive(Debug, PartialEq, Eq, Hash)]
pub struct MatchKey {
    /// The normalised name or title.
    name: String,
    /// A session's start, with the venue's offset.
    starts_at: Option<OffsetDateTime>,
    /// The normalised room or booth; `None` for speakers and sponsors.
    location: Option<String>,
}

pub struct FileEntry {
    pub external_id: Option<String>,
    pub key: MatchKey,
}

pub struct StoredEntry {
    pub id: Uuid,
    pub external_id: Option<String>,
    pub key: MatchKey,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum RowMatch {
    New,
    Edit {
        stored_index: usize,
    },
    /// The row could be new, or an edit of this stored row.
    Ambiguous {
        stored_index: usize,
    },
    /// The row has the identity of this earlier row of the file.
    Duplicate {
        file_index: usize,
    },
}

impl MatchKey {
    pub fn new(name: &str, location: Option<&str>, starts_at: Option<OffsetDateTime>) -> Self {
        Self { name: normalise_name(name), location: location.map(normalise_name), starts_at }
    }

    fn get_date(&self) -> Option<Date> {
        self.starts_at.map(OffsetDateTime::date)
    }
}

/// Returns one result per item of `file`.
pub fn match_rows(file: &[FileEntry], stored: &[StoredEntry]) -> Vec<RowMatch> {
    let mut matcher = Matcher {
        file,
        stored,
        matches: vec![None; file.len()],
        is_stored_matched: vec![false; stored.len()],
    };
    matcher.match_by_external_id();
    matcher.mark_duplicate_keys();

    matcher.pair_rows(Candidates::WithoutId, |key| key);
    // A file that introduces ids must not duplicate rows that were stored without one.
    matcher.pair_rows(Candidates::WithNewId, |key| key);
    matcher.pair_rows(Candidates::WithNewIdAndNoLocation, |key| (&key.name, key.starts_at));
    matcher.pair_rows(Candidates::WithoutId, |key| (&key.name, key.starts_at));
    matcher.pair_rows(Candidates::WithoutId, |key| (&key.name, key.get_date()));
    matcher.pair_rows_across_dates();

    matcher.mark_ambiguous_rows(|key| Some(&key.name));
    matcher.mark_ambiguous_rows(|key| Some((key.location.as_ref()?, key.starts_at)));
    matcher.matches.into_iter().map(|row_match| row_match.unwrap_or(RowMatch::New)).collect()
}

/// The unmatched rows of the file that take part in a step.
#[derive(Clone, Copy, PartialEq)]
enum Candidates {
    WithoutId,
    WithNewId,
    WithNewIdAndNoLocation,
}

/// Unmatched file rows and stored rows that share a value.
#[derive(Default)]
struct Group {
    file_indexes: Vec<usize>,
    stored_indexes: Vec<usize>,
}

struct Matcher<'a> {
    file: &'a [FileEntry],
    stored: &'a [StoredEntry],
    matches: Vec<Option<RowMatch>>,
    is_stored_matched: Vec<bool>,
}

impl<'a> Matcher<'a> {
    fn match_by_external_id(&mut self) {
        let indexed_rows = self.stored.iter().zip(0..);
        let by_id: HashMap<Uuid, usize> = indexed_rows.clone().map(|(row, index)| (row.id, index)).collect();
        let by_external_id: HashMap<&str, usize> =
            indexed_rows.filter_map(|(row, index)| Some((row.external_id.as_deref()?, index))).collect();

        let mut first_indexes = HashMap::new();
        for (file_index, entry) in self.file.iter().enumerate() {
            let Some(external_id) = entry.external_id.as_deref() else { continue };
            let stored_index =
                by_external_id.get(external_id).or_else(|| by_id.get(&external_id.parse().ok()?));
            // A stored row has two identifiers, so it is counted by index.
            let first_index = *first_indexes.entry(stored_index.ok_or(external_id)).or_insert(file_index);
            if first_index != file_index {
                self.matches[file_index] = Some(RowMatch::Duplicate { file_index: first_index });
            } else if let Some(stored_index) = stored_index {
                self.record_match(file_index, *stored_index);
            }
        }
    }

    fn mark_duplicate_keys(&mut self) {
        for Group { file_indexes, .. } in self.group_rows(Candidates::WithoutId, Some) {
            for file_index in &file_indexes[1..] {
                self.matches[*file_index] = Some(RowMatch::Duplicate { file_index: file_indexes[0] });
            }
        }
    }

    /// Matches a file row to a stored row when no other row shares their result of `get_value`.
    fn pair_rows<V: Eq + Hash>(&mut self, candidates: Candidates, get_value: impl Fn(&'a MatchKey) -> V) {
        for group in self.group_rows(candidates, |key| Some(get_value(key))) {
            if let (&[file_index], &[stored_index]) = (&group.file_indexes[..], &group.stored_indexes[..]) {
                self.record_match(file_index, stored_index);
            }
        }
    }

    /// A session moves to another date only when the file also covers the date that it leaves.
    fn pair_rows_across_dates(&mut self) {
        let file_dates: HashSet<Option<Date>> = self.file.iter().map(|entry| entry.key.get_date()).collect();
        for group in self.group_rows(Candidates::WithoutId, |key| Some(&key.name)) {
            if let (&[file_index], &[stored_index]) = (&group.file_indexes[..], &group.stored_indexes[..])
                && file_dates.contains(&self.stored[stored_index].key.get_date())
            {
                self.record_match(file_index, stored_index);
            }
        }
    }

    fn mark_ambiguous_rows<V: Eq + Hash>(&mut self, get_value: impl Fn(&'a MatchKey) -> Option<V>) {
        for group in self.group_rows(Candidates::WithoutId, get_value) {
            let Some(&stored_index) = group.stored_indexes.first() else { continue };
            for file_index in group.file_indexes {
                self.matches[file_index] = Some(RowMatch::Ambiguous { stored_index });
            }
        }
    }

    /// Each group has at least one file row.
    fn group_rows<V: Eq + Hash>(
        &self,
        candidates: Candidates,
        get_value: impl Fn(&'a MatchKey) -> Option<V>,
    ) -> Vec<Group> {
        let mut groups: HashMap<V, Group> = HashMap::new();
        for (index, FileEntry { external_id, key }) in self.file.iter().enumerate() {
            let is_candidate = match candidates {
                Candidates::WithoutId => external_id.is_none(),
                Candidates::WithNewId => external_id.is_some(),
                Candidates::WithNewIdAndNoLocation => {
                    external_id.is_some() && key.location.as_deref() == Some("")
                }
            };
            if is_candidate
                && self.matches[index].is_none()
                && let Some(value) = get_value(key)
            {
                groups.entry(value).or_default().file_indexes.push(index);
            }
        }
        for (index, StoredEntry { external_id, key, .. }) in self.stored.iter().enumerate() {
            let is_candidate = candidates == Candidates::WithoutId || external_id.is_none();
            if is_candidate
                && !self.is_stored_matched[index]
                && let Some(group) = get_value(key).and_then(|value| groups.get_mut(&value))
            {
                group.stored_indexes.push(index);
            }
        }
        groups.into_values().collect()
    }

    fn record_match(&mut self, file_index: usize, stored_index: usize) {
        self.matches[file_index] = Some(RowMatch::Edit { stored_index });
        self.is_stored_matched[stored_index] = true;
    }
}

#[cfg(test)]
mod tests;
