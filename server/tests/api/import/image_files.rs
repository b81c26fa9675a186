use std::fs;
use std::path::Path;

use cuspid_server::entities::speaker;
use cuspid_server::import::{ImageSource, ImportReport, ImportRequest, Kind};
use futures_util::StreamExt;
use tempfile::TempDir;

use super::{Fixture, list_error_cells};
use crate::images::create_transparent_png;

/// Holds `outside.png` and `show/photos/jo.png`. The spreadsheet's directory is `show`.
fn create_directory() -> TempDir {
    let root = TempDir::new().unwrap();
    fs::create_dir_all(root.path().join("show/photos")).unwrap();
    for name in ["outside.png", "show/photos/jo.png"] {
        fs::write(root.path().join(name), create_transparent_png(8, 8)).unwrap();
    }
    root
}

impl Fixture {
    fn create_photo_request(&self, root: &Path, photo: &str) -> ImportRequest {
        let images =
            Some(ImageSource { directory: root.join("show"), storage: self.app.state.storage.clone() });
        ImportRequest { images, ..self.create_request(Kind::Speakers, format!("name,photo\nJo Li,{photo}")) }
    }

    async fn import_photo(&self, root: &Path, photo: &str) -> ImportReport {
        self.send_request(self.create_photo_request(root, photo)).await
    }

    async fn get_photo_key(&self) -> Option<String> {
        self.list_rows::<speaker::Entity>().await.remove(0).photo_key
    }
}

#[tokio::test]
async fn imported_photo_is_served() {
    let fixture = Fixture::start().await;

    fixture.import_photo(create_directory().path(), "photos\\jo.png").await;

    let key = fixture.get_photo_key().await.unwrap();
    fixture.app.server.get(&format!("/images/{key}")).await.assert_status_ok();
}

#[tokio::test]
async fn same_file_stored_key_or_empty_cell_keeps_photo() {
    let fixture = Fixture::start().await;
    let root = create_directory();
    fixture.import_photo(root.path(), "photos/jo.png").await;
    let key = fixture.get_photo_key().await.unwrap();

    for photo in ["photos/jo.png", &key, ""] {
        let report = fixture.import_photo(root.path(), photo).await;

        assert_eq!(report.unchanged_count, 1, "{photo}");
    }
}

#[tokio::test]
async fn exported_key_copies_photo_to_another_event() {
    let mut fixture = Fixture::start().await;
    let root = create_directory();
    fixture.import_photo(root.path(), "photos/jo.png").await;
    let key = fixture.get_photo_key().await.unwrap();
    fixture.event = fixture.app.create_event().await;

    fixture.import_photo(root.path(), &key).await;

    assert_eq!(fixture.get_photo_key().await, Some(key));
}

#[tokio::test]
async fn missing_file_is_an_error() {
    let fixture = Fixture::start().await;

    let report = fixture.import_photo(create_directory().path(), "jo.png").await;

    assert_eq!(list_error_cells(&report), [(2, "photo", "jo.png")]);
}

#[tokio::test]
async fn file_outside_directory_is_an_error() {
    let fixture = Fixture::start().await;
    let root = create_directory();
    let outside_path = root.path().join("outside.png");
    std::os::unix::fs::symlink(&outside_path, root.path().join("show/link.png")).unwrap();

    for photo in ["../outside.png", outside_path.to_str().unwrap(), "link.png"] {
        let report = fixture.import_photo(root.path(), photo).await;

        assert_eq!(list_error_cells(&report), [(2, "photo", photo)]);
    }
}

#[tokio::test]
async fn dry_run_stores_no_image() {
    let fixture = Fixture::start().await;
    let root = create_directory();
    let request =
        ImportRequest { is_dry_run: true, ..fixture.create_photo_request(root.path(), "photos/jo.png") };

    let report = fixture.send_request(request).await;

    assert_eq!(report.created.len(), 1);
    assert_eq!(fixture.app.state.storage.list(None).count().await, 0);
}

#[tokio::test]
async fn failed_import_stores_no_image() {
    let fixture = Fixture::start().await;

    let report = fixture.import_photo(create_directory().path(), "photos/jo.png\nAl Ng,al.png").await;

    assert_eq!(list_error_cells(&report), [(3, "photo", "al.png")]);
    assert_eq!(fixture.app.state.storage.list(None).count().await, 0);
}

#[tokio::test]
async fn upload_without_directory_ignores_photo_column() {
    let fixture = Fixture::start().await;

    let report = fixture.import_file(Kind::Speakers, "name,photo\nJo Li,jo.png").await;

    assert_eq!(report.ignored_columns, ["photo"]);
    assert_eq!(fixture.get_photo_key().await, None);
}
