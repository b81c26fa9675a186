//! The words and colours that pages use for enum values.

use std::fmt::Display;

use sea_orm::ActiveEnum;

use crate::entities::enums::{
    AustralianState, BoothSize, City, CpdCategory, ExhibitorStatus, JobRole, RegistrationStatus, Role,
    SessionStatus, SponsorTier, Stream,
};

pub struct SelectOption {
    pub value: String,
    pub label: String,
}

impl SelectOption {
    pub fn new(value: impl Display, label: impl Into<String>) -> Self {
        Self { value: value.to_string(), label: label.into() }
    }
}

pub trait Labelled: ActiveEnum<Value = String> {
    /// Defaults to the stored value with a capital first letter.
    fn get_label(&self) -> String {
        capitalise_value(self)
    }

    /// Names a `tone-*` class of the stylesheet.
    fn get_tone(&self) -> &'static str {
        "neutral"
    }

    fn list_options() -> Vec<SelectOption> {
        Self::iter().map(|variant| SelectOption::new(variant.to_value(), variant.get_label())).collect()
    }
}

fn capitalise_value(variant: &impl Labelled) -> String {
    let mut value = variant.to_value();
    value[..1].make_ascii_uppercase();
    value
}

impl Labelled for AustralianState {}
impl Labelled for BoothSize {}
impl Labelled for City {}
impl Labelled for ExhibitorStatus {}
impl Labelled for SessionStatus {}

impl Labelled for CpdCategory {
    fn get_label(&self) -> String {
        if *self == Self::NonScientific { "Non-scientific".to_owned() } else { capitalise_value(self) }
    }
}

impl Labelled for JobRole {
    fn get_label(&self) -> String {
        if *self == Self::PracticeManager { "Practice manager".to_owned() } else { capitalise_value(self) }
    }
}

impl Labelled for RegistrationStatus {
    fn get_label(&self) -> String {
        if *self == Self::CheckedIn { "Checked in".to_owned() } else { capitalise_value(self) }
    }

    fn get_tone(&self) -> &'static str {
        match self {
            Self::Registered => "neutral",
            Self::Cancelled => "danger",
            Self::CheckedIn => "success",
        }
    }
}

impl Labelled for Role {
    fn get_label(&self) -> String {
        match self {
            Self::KioskStaff => "Kiosk staff".to_owned(),
            Self::ExhibitorStaff => "Exhibitor staff".to_owned(),
        }
    }

    fn get_tone(&self) -> &'static str {
        match self {
            Self::KioskStaff => "primary",
            Self::ExhibitorStaff => "info",
        }
    }
}

impl Labelled for SponsorTier {
    fn get_tone(&self) -> &'static str {
        match self {
            Self::Platinum => "info",
            Self::Gold => "warning",
            Self::Silver => "neutral",
        }
    }
}

impl Labelled for Stream {
    fn get_tone(&self) -> &'static str {
        match self {
            Self::Cpd => "primary",
            Self::Business => "info",
            Self::General => "warning",
        }
    }
}
