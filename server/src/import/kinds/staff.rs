use std::collections::{BTreeMap, HashMap};

use sea_orm::{ActiveEnum, DatabaseTransaction};
use uuid::Uuid;

use crate::entities::enums::Role;
use crate::entities::staff_role;
use crate::error::AppError;
use crate::import::cell::Cell;
use crate::import::name_index::ExhibitorNames;
use crate::import::report::{ImportReport, ReportRow};
use crate::import::row::Row;
use crate::import::table::Column;
use crate::services::content_change::ContentChange;
use crate::services::staff::{StaffInput, grant_roles, list_staff};
use crate::values::email::Email;

pub const COLUMNS: &[Column] =
    &[Column::required("email"), Column::required("role"), Column::optional("exhibitor")];

pub async fn import_staff(change: ContentChange<'_>, rows: Vec<Row>) -> Result<ImportReport, AppError> {
    let (transaction, event_id) = (change.transaction, change.event.id);
    let exhibitors = ExhibitorNames::load_for_event(transaction, event_id).await?;
    let mut unmatched_roles: BTreeMap<String, staff_role::Model> =
        list_staff(transaction, event_id).await?.into_iter().map(|role| (role.email.clone(), role)).collect();

    let mut report = ImportReport::default();
    let mut row_numbers_by_email = HashMap::new();
    let mut inputs = Vec::new();
    for mut row in rows {
        let email = row.get_text("email").to_lowercase();
        let stored = unmatched_roles.remove(&email);
        row.require_unique_value("email", email, &mut row_numbers_by_email);
        if let Some(input) = read_input(&mut row, stored.as_ref(), &exhibitors)
            && let Some(role) = row.record_field_errors(input.to_validated_model(event_id))?
            && row.errors.is_empty()
        {
            let before = stored.map(|stored| format_role(&stored, &exhibitors));
            let after = format_role(&role, &exhibitors);
            report.record_row(
                ReportRow { row_number: row.number, label: role.email },
                COLUMNS,
                before,
                after,
            );
            inputs.push(input);
        }
        report.errors.append(&mut row.errors);
    }
    report.missing = unmatched_roles.into_keys().collect();

    if report.errors.is_empty() {
        grant_roles(&change, &inputs).await?;
    }
    change.finish().await?;
    Ok(report)
}

pub async fn export_staff(
    transaction: &DatabaseTransaction,
    event_id: Uuid,
) -> Result<Vec<Vec<String>>, AppError> {
    let exhibitors = ExhibitorNames::load_for_event(transaction, event_id).await?;
    Ok(list_staff(transaction, event_id).await?.iter().map(|role| format_role(role, &exhibitors)).collect())
}

fn read_input(
    row: &mut Row,
    stored: Option<&staff_role::Model>,
    exhibitors: &ExhibitorNames,
) -> Option<StaffInput> {
    let email = row.parse_cell("email", |cell| Ok(cell.parse_text()?.parse::<Email>()?));
    let role = row.parse_cell("role", Cell::parse_enum);
    let mut exhibitor_id =
        stored.and_then(|stored| stored.exhibitor_id).filter(|_| role == Some(Role::ExhibitorStaff));
    row.read_clearable("exhibitor", &mut exhibitor_id, |cell| exhibitors.parse_reference(cell));
    Some(StaffInput { email: email?, role: role?, exhibitor_id })
}

fn format_role(role: &staff_role::Model, exhibitors: &ExhibitorNames) -> Vec<String> {
    vec![role.email.clone(), role.role.to_value(), exhibitors.format_reference(role.exhibitor_id)]
}
