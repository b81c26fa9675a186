//! Client of a gorush relay, which forwards notifications to APNs and FCM.

use std::time::Duration;

use anyhow::ensure;
use futures_util::future::join_all;
use serde::{Deserialize, Serialize};
use serde_json::json;
use url::Url;

use crate::config::ServeConfig;
use crate::entities::enums::PushPlatform;

/// FCM's limit for one multicast message.
const MAX_TOKENS_PER_REQUEST: usize = 500;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(20);
/// Lower-case fragments of the APNs and FCM errors which mean that a token will never work again.
const INVALID_TOKEN_ERRORS: [&str; 7] = [
    "baddevicetoken",
    "expiredtoken",
    "unregistered",
    "notregistered",
    "registration-token-not-registered",
    "requested entity was not found",
    "not a valid fcm registration token",
];

pub struct PushMessage<'a, Data> {
    pub title: &'a str,
    pub body: &'a str,
    /// FCM accepts only an object whose values are strings.
    pub data: Data,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum PushOutcome {
    Accepted,
    /// A later attempt can succeed.
    Failed,
    InvalidToken,
}

pub struct PushRelay {
    client: reqwest::Client,
    url: Url,
    ios_bundle_id: String,
}

#[derive(Deserialize)]
struct RelayResponse {
    logs: Vec<LogEntry>,
}

/// Not safe to log: `error` can quote the token.
#[derive(Deserialize)]
struct LogEntry {
    r#type: String,
    token: String,
    #[serde(default)]
    error: String,
}

impl PushRelay {
    /// Returns `None` when `PUSH_RELAY_URL` is not set.
    pub fn from_config(config: &ServeConfig) -> anyhow::Result<Option<Self>> {
        let Some(url) = config.push_relay_url.clone() else {
            return Ok(None);
        };
        let scheme = url.scheme();
        ensure!(
            matches!(scheme, "http" | "https"),
            "PUSH_RELAY_URL scheme must be http or https, got {scheme}"
        );
        let client = reqwest::Client::builder().timeout(REQUEST_TIMEOUT).no_proxy().build()?;
        Ok(Some(Self { client, url, ios_bundle_id: config.ios_bundle_id.clone() }))
    }

    /// Returns one outcome per element of `tokens`, in the same order.
    pub async fn send_message(
        &self,
        message: &PushMessage<'_, impl Serialize>,
        platform: PushPlatform,
        tokens: &[&str],
    ) -> Vec<PushOutcome> {
        let requests =
            tokens.chunks(MAX_TOKENS_PER_REQUEST).map(|batch| self.send_batch(message, platform, batch));
        join_all(requests).await.concat()
    }

    async fn send_batch(
        &self,
        message: &PushMessage<'_, impl Serialize>,
        platform: PushPlatform,
        tokens: &[&str],
    ) -> Vec<PushOutcome> {
        let mut notification = json!({
            "tokens": tokens,
            "platform": match platform { PushPlatform::Ios => 1, PushPlatform::Android => 2 },
            "title": message.title,
            "message": message.body,
            "data": message.data,
            "priority": "high",
            "sound": "default",
        });
        // For Android, `topic` would address the subscribers of an FCM topic in place of `tokens`.
        if platform == PushPlatform::Ios {
            notification["topic"] = json!(self.ios_bundle_id);
        }

        match self.post_notification(notification).await {
            Ok(response) => read_outcomes(tokens, &response.logs),
            Err(error) => {
                let error = format!("{:#}", anyhow::Error::from(error.without_url()));
                tracing::warn!(error, token_count = tokens.len(), "push relay request failed");
                vec![PushOutcome::Failed; tokens.len()]
            }
        }
    }

    async fn post_notification(&self, notification: serde_json::Value) -> reqwest::Result<RelayResponse> {
        let request = self.client.post(self.url.clone()).json(&json!({ "notifications": [notification] }));
        request.send().await?.error_for_status()?.json().await
    }
}

/// gorush responds with 200 when delivery fails, and lists each failure in `logs`.
fn read_outcomes(tokens: &[&str], logs: &[LogEntry]) -> Vec<PushOutcome> {
    let mut outcomes = vec![PushOutcome::Accepted; tokens.len()];
    for entry in logs.iter().filter(|entry| entry.r#type == "failed-push") {
        let indexes: Vec<usize> =
            (0..tokens.len()).filter(|&index| matches_masked_token(tokens[index], &entry.token)).collect();
        match indexes[..] {
            [] => tracing::warn!("push relay reported a failure for a token that is not in the request"),
            [index] if is_invalid_token_error(&entry.error) => outcomes[index] = PushOutcome::InvalidToken,
            _ => indexes.iter().for_each(|&index| outcomes[index] = PushOutcome::Failed),
        }
    }
    outcomes
}

/// By default gorush replaces both ends of a logged token with asterisks.
fn matches_masked_token(token: &str, masked_token: &str) -> bool {
    token.len() == masked_token.len()
        && token.bytes().zip(masked_token.bytes()).all(|(byte, masked)| masked == byte || masked == b'*')
}

fn is_invalid_token_error(error: &str) -> bool {
    let error = error.to_lowercase();
    INVALID_TOKEN_ERRORS.iter().any(|fragment| error.contains(fragment))
}

#[cfg(test)]
mod tests {
    use super::PushOutcome::{Accepted, Failed, InvalidToken};
    use super::*;

    fn create_failure(token: &str, error: &str) -> LogEntry {
        LogEntry { r#type: "failed-push".to_owned(), token: token.to_owned(), error: error.to_owned() }
    }

    #[test]
    fn masked_token_identifies_its_device() {
        let outcomes = read_outcomes(&["aa11zz", "aa22zz"], &[create_failure("**22**", "Unregistered")]);

        assert_eq!(outcomes, [Accepted, InvalidToken]);
    }

    #[test]
    fn ambiguous_masked_token_invalidates_no_device() {
        let outcomes = read_outcomes(&["aa11zz", "bb11zz"], &[create_failure("**11**", "Unregistered")]);

        assert_eq!(outcomes, [Failed, Failed]);
    }

    #[test]
    fn expired_provider_credential_does_not_invalidate_device() {
        let outcomes = read_outcomes(&["aa11zz"], &[create_failure("aa11zz", "ExpiredProviderToken")]);

        assert_eq!(outcomes, [Failed]);
    }
}
