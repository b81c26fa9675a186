//! The six lists that can be imported, each with its columns.

pub mod events;
mod exhibitors;
mod session_times;
mod sessions;
mod speakers;
mod sponsors;
pub mod staff;

use std::fmt;

use clap::ValueEnum;
pub use exhibitors::ExhibitorSheet;
use serde::{Deserialize, Serialize};
pub use sessions::SessionSheet;
pub use speakers::SpeakerSheet;
pub use sponsors::SponsorSheet;

use super::content::ContentSheet;
use super::table::Column;
use crate::services::images::ImageKind;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ValueEnum)]
#[serde(rename_all = "lowercase")]
pub enum Kind {
    Events,
    Speakers,
    Sessions,
    Exhibitors,
    Sponsors,
    Staff,
}

impl Kind {
    pub fn get_columns(self) -> &'static [Column] {
        match self {
            Self::Events => events::COLUMNS,
            Self::Speakers => SpeakerSheet::COLUMNS,
            Self::Sessions => SessionSheet::COLUMNS,
            Self::Exhibitors => ExhibitorSheet::COLUMNS,
            Self::Sponsors => SponsorSheet::COLUMNS,
            Self::Staff => staff::COLUMNS,
        }
    }

    pub(super) fn get_image_column(self) -> Option<(&'static str, ImageKind)> {
        match self {
            Self::Speakers => Some(("photo", ImageKind::Photo)),
            Self::Exhibitors | Self::Sponsors => Some(("logo", ImageKind::Logo)),
            Self::Events | Self::Sessions | Self::Staff => None,
        }
    }
}

impl fmt::Display for Kind {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}
