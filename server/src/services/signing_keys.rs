//! Signatures and keyed hashes derived from `JWT_SECRET`.

use anyhow::ensure;
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use uuid::Uuid;

use crate::error::AppError;
use crate::values::email::Email;

const MIN_SECRET_BYTES: usize = 32;

#[derive(Serialize, Deserialize)]
struct Claims {
    /// Id of the `AuthSession`.
    sid: Uuid,
}

pub struct SigningKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    mac: Hmac<Sha256>,
}

impl SigningKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let secret = secret.as_bytes();
        ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "JWT_SECRET must be at least {MIN_SECRET_BYTES} bytes, got {}",
            secret.len()
        );
        // A token has no `exp` claim: its `AuthSession` row holds the expiry.
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
            mac: Hmac::new_from_slice(secret)?,
        })
    }

    pub fn sign_token(&self, auth_session_id: Uuid) -> Result<String, AppError> {
        let claims = Claims { sid: auth_session_id };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .map_err(AppError::internal)
    }

    /// Returns the id of the `AuthSession` that `token` names.
    pub fn verify_token(&self, token: &str) -> Result<Uuid, AppError> {
        let token_data = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        token_data.map(|token_data| token_data.claims.sid).map_err(|_| AppError::Unauthorized)
    }

    pub fn hash_code(&self, email: &Email, code: &str) -> Vec<u8> {
        self.create_code_mac(email, code).finalize().into_bytes().to_vec()
    }

    /// Compares in constant time.
    pub fn verify_code_hash(&self, email: &Email, code: &str, expected_hash: &[u8]) -> bool {
        self.create_code_mac(email, code).verify_slice(expected_hash).is_ok()
    }

    /// Derives the token that the forms of one back office sign-in carry.
    pub fn create_csrf_token(&self, cookie_token: &str) -> String {
        hex::encode(self.create_csrf_mac(cookie_token).finalize().into_bytes())
    }

    /// Compares in constant time.
    pub fn verify_csrf_token(&self, cookie_token: &str, csrf_token: &str) -> bool {
        hex::decode(csrf_token).is_ok_and(|tag| self.create_csrf_mac(cookie_token).verify_slice(&tag).is_ok())
    }

    fn create_csrf_mac(&self, cookie_token: &str) -> Hmac<Sha256> {
        self.mac.clone().chain_update(format!("csrf {cookie_token}"))
    }

    fn create_code_mac(&self, email: &Email, code: &str) -> Hmac<Sha256> {
        self.mac.clone().chain_update(format!("sign-in-code {} {code}", email.as_str()))
    }
}
