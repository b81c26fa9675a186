use std::str::FromStr;

use serde::Deserialize;
use utoipa::ToSchema;
use validator::ValidateEmail;

/// An email address. Surrounding whitespace and case are ignored.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(format = Email)]
pub struct Email(String);

impl Email {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for Email {
    type Err = &'static str;

    fn from_str(value: &str) -> Result<Self, Self::Err> {
        let email = value.trim().to_lowercase();
        let is_deliverable =
            email.parse::<lettre::Address>().is_ok_and(|address| address.domain().contains('.'));
        if is_deliverable && email.validate_email() {
            Ok(Self(email))
        } else {
            Err("Enter an email address, like name@example.com")
        }
    }
}

impl TryFrom<String> for Email {
    type Error = &'static str;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        value.parse()
    }
}
