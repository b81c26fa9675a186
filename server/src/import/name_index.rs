//! References by name, from a session to its speakers and from a sponsor or staff member to an exhibitor.

use std::collections::HashMap;

use sea_orm::DatabaseTransaction;
use unicode_normalization::UnicodeNormalization;
use uuid::Uuid;

use super::cell::{Cell, ParseResult};
use crate::entities::exhibitor;
use crate::error::AppError;
use crate::services::content_editing::list_content;

/// Names ignore case, spacing, and the quotes and dashes that autocorrect substitutes.
pub fn normalise_name(name: &str) -> String {
    let name = name.split_whitespace().collect::<Vec<_>>().join(" ").to_lowercase();
    if name.is_ascii() {
        return name;
    }
    let replace_punctuation = |character| match character {
        '‘' | '’' => '\'',
        '“' | '”' => '"',
        '\u{2010}'..='\u{2015}' => '-',
        other => other,
    };
    name.nfkc().map(replace_punctuation).collect()
}

#[derive(Default)]
pub struct NameIndex {
    ids_by_name: HashMap<String, Vec<Uuid>>,
    ids_by_external_id: HashMap<String, Uuid>,
    names_by_id: HashMap<Uuid, String>,
}

impl NameIndex {
    pub fn add_row(&mut self, id: Uuid, external_id: Option<String>, name: String) {
        self.ids_by_name.entry(normalise_name(&name)).or_default().push(id);
        self.ids_by_external_id.extend(external_id.map(|external_id| (external_id, id)));
        self.names_by_id.insert(id, name);
    }

    /// `reference` is a name or, to tell equal names apart, an external id or an id.
    pub fn find_id(&self, reference: &str) -> ParseResult<Option<Uuid>> {
        match self.ids_by_name.get(&normalise_name(reference)).map(Vec::as_slice) {
            Some([id]) => Ok(Some(*id)),
            Some(_) => Err(format!(
                "More than one is named {reference:?}. Enter its external_id in place of the name"
            )),
            None => {
                let id = reference.parse().ok().filter(|id| self.names_by_id.contains_key(id));
                Ok(id.or(self.ids_by_external_id.get(reference).copied()))
            }
        }
    }

    /// Returns text that `find_id` resolves to `id`.
    pub fn format_reference(&self, id: Uuid) -> String {
        let unique_name = self.names_by_id.get(&id).filter(|name| self.find_id(name).is_ok());
        unique_name.cloned().unwrap_or_else(|| id.to_string())
    }
}

/// The `exhibitor` column of sponsors and staff.
pub struct ExhibitorNames(NameIndex);

impl ExhibitorNames {
    pub async fn load_for_event(transaction: &DatabaseTransaction, event_id: Uuid) -> Result<Self, AppError> {
        let mut index = NameIndex::default();
        for exhibitor in list_content::<exhibitor::Entity>(transaction, event_id).await? {
            index.add_row(exhibitor.id, exhibitor.external_id, exhibitor.name);
        }
        Ok(Self(index))
    }

    pub fn parse_reference(&self, cell: &Cell) -> ParseResult<Uuid> {
        let id = self.0.find_id(&cell.parse_text()?)?;
        id.ok_or_else(|| {
            "No exhibitor at this event has this name. Check the spelling, or import exhibitors first".into()
        })
    }

    pub fn format_reference(&self, exhibitor_id: Option<Uuid>) -> String {
        exhibitor_id.map(|id| self.0.format_reference(id)).unwrap_or_default()
    }
}
