//! Outgoing email.

use std::net::IpAddr;
use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use lettre::message::{Mailbox, MultiPart};
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

/// lettre's own timeout covers only the TCP connect.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone, Debug)]
pub struct MailMessage {
    pub recipient: String,
    pub subject: String,
    pub text_body: String,
    pub html_body: String,
}

/// Safe to log: it never contains the recipient or the body.
#[derive(Debug, thiserror::Error)]
#[error("mail delivery failed: {0}")]
pub struct MailError(pub String);

impl From<smtp::Error> for MailError {
    fn from(error: smtp::Error) -> Self {
        // The text of an SMTP reply often quotes the recipient.
        Self(error.status().map_or_else(|| error.to_string(), |status| format!("SMTP status {status}")))
    }
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_message(&self, message: MailMessage) -> Result<(), MailError>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let url = Url::parse(smtp_url).context("SMTP_URL is not a URL")?;
        ensure!(
            requires_tls(&url) || is_loopback(&url),
            "SMTP_URL must use smtps:// or ?tls=required unless its host is a loopback address"
        );
        let builder =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url).context("SMTP_URL is invalid")?;
        Ok(Self { transport: builder.build(), sender })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_message(&self, message: MailMessage) -> Result<(), MailError> {
        let recipient =
            message.recipient.parse().map_err(|error| MailError(format!("invalid recipient: {error}")))?;
        let email = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient))
            .subject(message.subject)
            .message_id(None)
            .multipart(MultiPart::alternative_plain_html(message.text_body, message.html_body))
            .map_err(|error| MailError(error.to_string()))?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(email))
            .await
            .map_err(|_| MailError(format!("no SMTP response within {SEND_TIMEOUT:?}")))??;
        Ok(())
    }
}

fn requires_tls(url: &Url) -> bool {
    url.scheme() == "smtps" || url.query_pairs().any(|(name, value)| name == "tls" && value == "required")
}

fn is_loopback(url: &Url) -> bool {
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    host == "localhost" || host.parse::<IpAddr>().is_ok_and(|address| address.is_loopback())
}
