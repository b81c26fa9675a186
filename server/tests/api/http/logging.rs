//! Runs the server binary, because a tracing subscriber would be shared by all tests of this process.

use std::process::Stdio;

use serde_json::{Value, json};
use tokio::io::{AsyncBufReadExt, BufReader, Lines};
use tokio::process::{Child, ChildStdout, Command};

use crate::check_ins::EntranceFixture;
use crate::support::{TestApp, await_with_timeout};

/// Starts a second instance on the database of `app`. It must send no mail: port 0 accepts no connection.
fn spawn_server(app: &TestApp) -> Child {
    Command::new(env!("CARGO_BIN_EXE_cuspid-server"))
        .arg("serve")
        .env_clear()
        .env("DATABASE_URL", &app.database.url)
        .env("STORAGE_URL", app.state.config.storage.storage_url.as_ref().unwrap().as_str())
        .env("JWT_SECRET", &app.state.config.jwt_secret)
        .env("SMTP_URL", "smtp://127.0.0.1:0")
        .env("MAIL_FROM", "cuspid@example.com")
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .envs(std::env::vars().filter(|(name, _)| name.starts_with("PG")))
        .stdout(Stdio::piped())
        .kill_on_drop(true)
        .spawn()
        .unwrap()
}

/// Returns the next log records, up to and including the first whose message is `last_message`.
async fn read_records_until(lines: &mut Lines<BufReader<ChildStdout>>, last_message: &str) -> Vec<Value> {
    let mut records: Vec<Value> = Vec::new();
    while records.last().is_none_or(|record| record["fields"]["message"] != last_message) {
        let line =
            await_with_timeout(last_message, lines.next_line()).await.unwrap().expect("the server exited");
        records.push(serde_json::from_str(&line).unwrap());
    }
    records
}

#[tokio::test]
async fn request_log_has_route_template_and_no_token_or_email() {
    let EntranceFixture { app, attendee, registration, .. } = EntranceFixture::create().await;
    let mut server = spawn_server(&app);
    let mut lines = BufReader::new(server.stdout.take().unwrap()).lines();
    let start_record = read_records_until(&mut lines, "listening").await.pop().unwrap();
    let address = start_record["fields"]["address"].as_str().unwrap();
    let client = reqwest::Client::builder().no_proxy().build().unwrap();
    let request = client.get(format!("http://{address}/badges/{}", registration.badge_token));

    request.bearer_auth(&attendee.token).send().await.unwrap().error_for_status().unwrap();

    let log = json!(read_records_until(&mut lines, "finished processing request").await).to_string();
    assert!(log.contains("/badges/{token}"), "{log}");
    for secret in [&registration.badge_token, &attendee.token, &attendee.email] {
        assert!(!log.contains(secret), "{log}");
    }
}
