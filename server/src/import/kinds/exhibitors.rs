use async_trait::async_trait;
use sea_orm::{ActiveEnum, DatabaseTransaction};

use crate::entities::enums::{BoothSize, ExhibitorStatus};
use crate::entities::{event, exhibitor};
use crate::error::AppError;
use crate::import::cell::Cell;
use crate::import::content::{ContentSheet, EXTERNAL_ID};
use crate::import::image_files::ImportedImages;
use crate::import::matching::MatchKey;
use crate::import::row::Row;
use crate::import::table::Column;
use crate::services::content_editing::ExhibitorInput;
use crate::values::spreadsheet_text::join_list;

pub struct ExhibitorSheet;

#[async_trait]
impl ContentSheet for ExhibitorSheet {
    type Input = ExhibitorInput;

    const COLUMNS: &[Column] = &[
        Column::optional(EXTERNAL_ID),
        Column::required("name"),
        Column::required("booth_number"),
        Column::required("booth_size"),
        Column::optional("description"),
        Column::optional("categories"),
        Column::optional("products"),
        Column::optional("logo"),
        Column::optional("status"),
    ];

    async fn load_for_event(_: &DatabaseTransaction, _: &event::Model) -> Result<Self, AppError> {
        Ok(Self)
    }

    fn read_key(&self, row: &mut Row) -> MatchKey {
        MatchKey::new(&row.get_text("name"), Some(&row.get_text("booth_number")), None)
    }

    fn get_stored_key(&self, exhibitor: &exhibitor::Model) -> MatchKey {
        MatchKey::new(&exhibitor.name, Some(&exhibitor.booth_number), None)
    }

    fn create_default_input(&self) -> ExhibitorInput {
        ExhibitorInput {
            name: String::new(),
            description: String::new(),
            categories: Vec::new(),
            booth_number: String::new(),
            booth_size: BoothSize::Small,
            products: Vec::new(),
            logo_key: None,
            status: ExhibitorStatus::Active,
        }
    }

    fn read_fields(&mut self, row: &mut Row, input: &mut ExhibitorInput, images: &ImportedImages) {
        row.read_text("name", &mut input.name);
        row.read_text("booth_number", &mut input.booth_number);
        row.read_value("booth_size", &mut input.booth_size, Cell::parse_enum);
        row.read_text("description", &mut input.description);
        row.read_clearable("categories", &mut input.categories, Cell::parse_list);
        row.read_clearable("products", &mut input.products, Cell::parse_list);
        images.read_key(row, "logo", &mut input.logo_key);
        row.read_value("status", &mut input.status, Cell::parse_enum);
    }

    fn format_fields(&self, exhibitor: &exhibitor::Model) -> Vec<String> {
        vec![
            exhibitor.name.clone(),
            exhibitor.booth_number.clone(),
            exhibitor.booth_size.to_value(),
            exhibitor.description.clone(),
            join_list(&exhibitor.categories),
            join_list(&exhibitor.products),
            exhibitor.logo_key.clone().unwrap_or_default(),
            exhibitor.status.to_value(),
        ]
    }

    fn format_label(&self, exhibitor: &exhibitor::Model) -> String {
        format!("{} (booth {})", exhibitor.name, exhibitor.booth_number)
    }
}
