//! A running `cuspid-server serve`, which is killed when this value is dropped.

use std::process::ExitStatus;

use reqwest::{Client, Method, RequestBuilder};
use serde_json::Value;
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use crate::support::{await_with_timeout, wait_until};

pub struct ServerProcess {
    pub log: ServerLog,
    pub address: String,
    child: Child,
    client: Client,
}

impl ServerProcess {
    /// Returns when the server accepts connections.
    pub async fn spawn(command: &mut Command) -> Self {
        let log = ServerLog(NamedTempFile::new().unwrap());
        let open_log = || log.0.as_file().try_clone().unwrap();
        let child = command.stdout(open_log()).stderr(open_log()).spawn().unwrap();
        let record = log.wait_for_record("listening").await;
        let address = record["fields"]["address"].as_str().unwrap().to_owned();
        Self { log, address, child, client: Client::builder().no_proxy().build().unwrap() }
    }

    pub fn create_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client.request(method, format!("http://{}{path}", self.address))
    }

    pub async fn send_sigkill(&mut self) {
        self.child.kill().await.unwrap();
    }

    /// Uses the shell, because the standard library sends no signal but SIGKILL.
    pub async fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        assert!(Command::new("sh").args(["-c", &script]).status().await.unwrap().success());
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        await_with_timeout("the server's exit", self.child.wait()).await.unwrap()
    }
}

/// The server's stdout and stderr. A failing test prints them.
pub struct ServerLog(NamedTempFile);

impl ServerLog {
    pub fn read_text(&self) -> String {
        std::fs::read_to_string(&self.0).unwrap()
    }

    /// Returns the first record above DEBUG that contains `text`.
    pub async fn wait_for_record(&self, text: &str) -> Value {
        wait_until(&format!("a log record with {text:?}"), async || self.find_record(text).is_some()).await;
        self.find_record(text).unwrap()
    }

    fn find_record(&self, text: &str) -> Option<Value> {
        let log = self.read_text();
        let matching_lines = log.lines().filter(|line| line.contains(text));
        matching_lines.flat_map(serde_json::from_str::<Value>).find(|record| record["level"] != "DEBUG")
    }
}

impl Drop for ServerLog {
    fn drop(&mut self) {
        if std::thread::panicking() {
            eprintln!("server log:\n{}", self.read_text());
        }
    }
}
