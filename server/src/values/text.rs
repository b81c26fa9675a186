use std::ops::Deref;
use std::str::FromStr;

use serde::Deserialize;
use utoipa::ToSchema;

/// Text with no surrounding whitespace and no NUL character.
#[derive(Clone, Debug, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Text(String);

impl FromStr for Text {
    type Err = &'static str;

    fn from_str(value: &str) -> Result<Self, Self::Err> {
        // PostgreSQL cannot store NUL in a text column.
        if value.contains('\0') {
            return Err("Remove the NUL character");
        }
        Ok(Self(value.trim().to_owned()))
    }
}

impl TryFrom<String> for Text {
    type Error = &'static str;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        value.parse()
    }
}

impl From<Text> for String {
    fn from(text: Text) -> Self {
        text.0
    }
}

impl Deref for Text {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}
