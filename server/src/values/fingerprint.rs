use std::fmt::Debug;

use sha2::{Digest, Sha256};

/// Hashes `value`, so that a submitted form can be compared with the state that it was rendered from.
pub fn calculate_fingerprint(value: &impl Debug) -> String {
    hex::encode(Sha256::digest(format!("{value:?}")))
}
