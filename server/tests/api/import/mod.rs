mod command_line;
mod events;
mod export;
mod image_files;
mod references;
mod session_times;
mod sessions;

use cuspid_server::entities::event;
use cuspid_server::import::{self, ImportReport, ImportRequest, Kind};
use cuspid_server::services::content_editing::{ContentEntity, list_content};
use sea_orm::EntityTrait;

use crate::support::TestApp;

/// An app with one event, in Sydney from 18 to 20 March 2027.
struct Fixture {
    app: TestApp,
    event: event::Model,
}

impl Fixture {
    async fn start() -> Self {
        let app = TestApp::start().await;
        Self { event: app.create_event().await, app }
    }

    fn create_request(&self, kind: Kind, file: impl Into<Vec<u8>>) -> ImportRequest {
        ImportRequest {
            kind,
            event_id: Some(self.event.id),
            file: file.into().into(),
            images: None,
            is_dry_run: false,
        }
    }

    async fn send_request(&self, request: ImportRequest) -> ImportReport {
        import::import_file(&self.app.state.db, request, self.app.state.clock.now()).await.unwrap()
    }

    async fn try_import(&self, kind: Kind, file: impl Into<Vec<u8>>) -> ImportReport {
        self.send_request(self.create_request(kind, file)).await
    }

    async fn import_file(&self, kind: Kind, file: impl Into<Vec<u8>>) -> ImportReport {
        let report = self.try_import(kind, file).await;
        assert_eq!(report.errors, []);
        report
    }

    async fn export_csv(&self, kind: Kind) -> String {
        String::from_utf8(import::export_csv(&self.app.state.db, kind, Some(self.event.id)).await.unwrap())
            .unwrap()
    }

    async fn list_rows<E: ContentEntity>(&self) -> Vec<E::Model> {
        list_content::<E>(&self.app.state.db, self.event.id).await.unwrap()
    }

    async fn reload_event(&self) -> event::Model {
        event::Entity::find_by_id(self.event.id).one(&self.app.state.db).await.unwrap().unwrap()
    }
}

/// Returns the row number, column and value of each error.
fn list_error_cells(report: &ImportReport) -> Vec<(usize, &str, &str)> {
    report
        .errors
        .iter()
        .map(|error| (error.row_number, error.column.as_str(), error.value.as_str()))
        .collect()
}
