//! The `photo` and `logo` columns, which name files in the spreadsheet's directory.

use std::collections::{HashMap, HashSet};
use std::io;
use std::path::{Component, Path, PathBuf};
use std::sync::Arc;

use bytes::Bytes;
use object_store::ObjectStore;
use tokio::io::AsyncReadExt;

use super::Kind;
use super::cell::{Cell, ParseResult};
use super::row::Row;
use super::table::Table;
use crate::error::AppError;
use crate::services::images::{self, ImageKind, MAX_IMAGE_BYTES, ResizedImage};

pub struct ImageSource {
    /// No file outside this directory is read.
    pub directory: PathBuf,
    pub storage: Arc<dyn ObjectStore>,
}

#[derive(Default)]
pub struct ImportedImages {
    storage: Option<Arc<dyn ObjectStore>>,
    keys_by_file_name: HashMap<String, ParseResult<String>>,
    resized_images: Vec<ResizedImage>,
}

impl ImportedImages {
    /// Resizes each file that `table` names. Without a `source`, lists the column as ignored.
    pub async fn load_files(
        table: &mut Table,
        kind: Kind,
        source: Option<ImageSource>,
    ) -> Result<Self, AppError> {
        let mut imported = Self::default();
        let Some((column, image_kind)) = kind.get_image_column() else {
            return Ok(imported);
        };
        let file_names: HashSet<String> =
            table.rows.iter().filter_map(|row| row.get_cell(column)).map(Cell::to_string).collect();
        let Some(source) = source else {
            table.ignored_columns.extend((!file_names.is_empty()).then(|| column.to_owned()));
            return Ok(imported);
        };

        for file_name in file_names {
            // An export holds the keys of stored images.
            let key = if images::has_image(&*source.storage, &file_name).await? {
                Ok(file_name.clone())
            } else {
                imported.resize_file(&source.directory, &file_name, image_kind).await
            };
            imported.keys_by_file_name.insert(file_name, key);
        }
        Ok(Self { storage: Some(source.storage), ..imported })
    }

    /// An empty cell keeps the stored image, which may have been uploaded in the back office.
    pub fn read_key(&self, row: &mut Row, column: &str, field: &mut Option<String>) {
        let file_name = row.get_text(column);
        if field.as_ref() != Some(&file_name)
            && let Some(key) = self.keys_by_file_name.get(&file_name)
        {
            row.read_value(column, field, |_| key.clone().map(Some));
        }
    }

    pub fn has_files(&self) -> bool {
        !self.resized_images.is_empty()
    }

    pub async fn store_files(&self) -> Result<(), AppError> {
        if let Some(storage) = &self.storage {
            for image in &self.resized_images {
                images::put_image(&**storage, image).await?;
            }
        }
        Ok(())
    }

    async fn resize_file(
        &mut self,
        directory: &Path,
        file_name: &str,
        kind: ImageKind,
    ) -> ParseResult<String> {
        let path = resolve_path(directory, file_name)?;
        let upload = read_file_prefix(&path, MAX_IMAGE_BYTES).await.map_err(describe_read_error)?;
        let image = images::resize_image(kind, upload).await.map_err(|error| error.to_string())?;
        let key = image.key.clone();
        self.resized_images.push(image);
        Ok(key)
    }
}

/// Reads at most `max_bytes + 1` bytes, which is enough for a size check to reject the file.
pub async fn read_file_prefix(path: &Path, max_bytes: usize) -> io::Result<Bytes> {
    let mut bytes = Vec::new();
    tokio::fs::File::open(path).await?.take(max_bytes as u64 + 1).read_to_end(&mut bytes).await?;
    Ok(bytes.into())
}

fn resolve_path(directory: &Path, file_name: &str) -> ParseResult<PathBuf> {
    const OUTSIDE_MESSAGE: &str = "Name a file that is beside the spreadsheet, or in a folder beside it";
    let relative_path = PathBuf::from(file_name.replace('\\', "/"));
    if !relative_path
        .components()
        .all(|component| matches!(component, Component::Normal(_) | Component::CurDir))
    {
        return Err(OUTSIDE_MESSAGE.into());
    }
    // Canonical paths also reveal a symbolic link that leaves the directory.
    let directory = directory.canonicalize().map_err(describe_read_error)?;
    let path = directory.join(relative_path).canonicalize().map_err(describe_read_error)?;
    if path.starts_with(directory) && path.is_file() { Ok(path) } else { Err(OUTSIDE_MESSAGE.into()) }
}

fn describe_read_error(error: io::Error) -> String {
    match error.kind() {
        io::ErrorKind::NotFound => "There is no file with this name beside the spreadsheet".to_owned(),
        _ => format!("The file cannot be read: {error}"),
    }
}
