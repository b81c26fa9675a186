use async_trait::async_trait;
use sea_orm::{ActiveEnum, DatabaseTransaction};

use crate::entities::enums::SponsorTier;
use crate::entities::{event, sponsor};
use crate::error::AppError;
use crate::import::cell::Cell;
use crate::import::content::{ContentSheet, EXTERNAL_ID};
use crate::import::image_files::ImportedImages;
use crate::import::matching::MatchKey;
use crate::import::name_index::ExhibitorNames;
use crate::import::row::Row;
use crate::import::table::Column;
use crate::services::content_editing::SponsorInput;

pub struct SponsorSheet {
    exhibitors: ExhibitorNames,
}

#[async_trait]
impl ContentSheet for SponsorSheet {
    type Input = SponsorInput;

    const COLUMNS: &[Column] = &[
        Column::optional(EXTERNAL_ID),
        Column::required("name"),
        Column::required("tier"),
        Column::optional("blurb"),
        Column::optional("logo"),
        Column::optional("exhibitor"),
    ];

    async fn load_for_event(
        transaction: &DatabaseTransaction,
        event: &event::Model,
    ) -> Result<Self, AppError> {
        Ok(Self { exhibitors: ExhibitorNames::load_for_event(transaction, event.id).await? })
    }

    fn read_key(&self, row: &mut Row) -> MatchKey {
        MatchKey::new(&row.get_text("name"), None, None)
    }

    fn get_stored_key(&self, sponsor: &sponsor::Model) -> MatchKey {
        MatchKey::new(&sponsor.name, None, None)
    }

    fn create_default_input(&self) -> SponsorInput {
        SponsorInput {
            name: String::new(),
            tier: SponsorTier::Silver,
            blurb: String::new(),
            logo_key: None,
            exhibitor_id: None,
        }
    }

    fn read_fields(&mut self, row: &mut Row, input: &mut SponsorInput, images: &ImportedImages) {
        row.read_text("name", &mut input.name);
        row.read_value("tier", &mut input.tier, Cell::parse_enum);
        row.read_text("blurb", &mut input.blurb);
        images.read_key(row, "logo", &mut input.logo_key);
        row.read_clearable("exhibitor", &mut input.exhibitor_id, |cell| {
            self.exhibitors.parse_reference(cell)
        });
    }

    fn format_fields(&self, sponsor: &sponsor::Model) -> Vec<String> {
        vec![
            sponsor.name.clone(),
            sponsor.tier.to_value(),
            sponsor.blurb.clone(),
            sponsor.logo_key.clone().unwrap_or_default(),
            self.exhibitors.format_reference(sponsor.exhibitor_id),
        ]
    }

    fn format_label(&self, sponsor: &sponsor::Model) -> String {
        sponsor.name.clone()
    }
}
