use serde::{Deserialize, Deserializer};

/// With `#[serde(default)]`, reads an absent field as `None` and `null` as `Some(None)`.
pub fn deserialize_nullable<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<T>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}
