//! These constructors only parse their arguments; no test here opens a connection.

use cuspid_server::gateways::mail::SmtpMailer;
use cuspid_server::services::signing_keys::SigningKeys;

fn get_smtp_url_error(smtp_url: &str) -> Option<String> {
    SmtpMailer::new(smtp_url, "cuspid@example.com".parse().unwrap()).err().map(|error| format!("{error:#}"))
}

#[test]
fn short_jwt_secret_is_rejected() {
    let error = SigningKeys::new(&"a".repeat(31)).err().unwrap();

    assert_eq!(error.to_string(), "JWT_SECRET must be at least 32 bytes, got 31");
}

#[tokio::test]
async fn smtp_without_required_tls_is_rejected_for_non_loopback_host() {
    for smtp_url in
        ["smtp://mail.invalid", "smtp://mail.invalid?tls=opportunistic", "smtp://localhost.invalid"]
    {
        let error = get_smtp_url_error(smtp_url).unwrap();

        assert!(error.starts_with("SMTP_URL must use smtps://"), "{smtp_url}: {error}");
    }
}

#[tokio::test]
async fn smtp_with_required_tls_or_loopback_host_is_accepted() {
    for smtp_url in ["smtps://mail.invalid", "smtp://mail.invalid?tls=required", "smtp://127.0.0.1:0"] {
        assert_eq!(get_smtp_url_error(smtp_url), None);
    }
}

#[tokio::test]
async fn smtp_url_error_omits_password() {
    let error = get_smtp_url_error("smtp://cuspid:smtp-password@mail.invalid").unwrap();

    assert!(!error.contains("smtp-password"), "{error}");
}
