//! Enumerations stored in text columns. Each value has the same spelling in PostgreSQL and in JSON.

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

macro_rules! define_text_enum {
    ($name:ident { $($variant:ident = $value:tt),+ $(,)? }) => {
        #[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema)]
        #[sea_orm(rs_type = "String", db_type = "Text")]
        pub enum $name {
            $(
                #[sea_orm(string_value = $value)]
                #[serde(rename = $value)]
                $variant,
            )+
        }
    };
}

define_text_enum!(PushPlatform {
    Ios = "ios",
    Android = "android",
});

define_text_enum!(City {
    Sydney = "Sydney",
    Melbourne = "Melbourne",
    Brisbane = "Brisbane",
});

define_text_enum!(Stream {
    Cpd = "CPD",
    Business = "Business",
    General = "General",
});

define_text_enum!(CpdCategory {
    Scientific = "scientific",
    NonScientific = "nonScientific",
});

define_text_enum!(SessionStatus {
    Scheduled = "scheduled",
    Cancelled = "cancelled",
});

define_text_enum!(BoothSize {
    Small = "small",
    Medium = "medium",
    Large = "large",
});

define_text_enum!(ExhibitorStatus {
    Active = "active",
    Withdrawn = "withdrawn",
});

define_text_enum!(SponsorTier {
    Platinum = "platinum",
    Gold = "gold",
    Silver = "silver",
});

define_text_enum!(Role {
    KioskStaff = "kioskStaff",
    ExhibitorStaff = "exhibitorStaff",
});

define_text_enum!(JobRole {
    Dentist = "dentist",
    Hygienist = "hygienist",
    PracticeManager = "practiceManager",
    Technician = "technician",
    Student = "student",
    Industry = "industry",
    Other = "other",
});

define_text_enum!(AustralianState {
    Act = "ACT",
    Nsw = "NSW",
    Nt = "NT",
    Qld = "QLD",
    Sa = "SA",
    Tas = "TAS",
    Vic = "VIC",
    Wa = "WA",
});

define_text_enum!(RegistrationStatus {
    Registered = "registered",
    Cancelled = "cancelled",
    CheckedIn = "checkedIn",
});

define_text_enum!(LeadRating {
    Hot = "hot",
    Warm = "warm",
    Cold = "cold",
});
