//! A minimal SMTP server that records the subject of each message.

use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// The sink rejects this recipient with a reply that quotes it, as mail servers do.
pub const REJECTED_RECIPIENT: &str = "unknown-mailbox@example.com";

type Subjects = Arc<Mutex<Vec<String>>>;

pub struct SmtpSink {
    pub url: String,
    subjects: Subjects,
}

impl SmtpSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let subjects = Subjects::default();
        let sink =
            Self { url: format!("smtp://{}", listener.local_addr().unwrap()), subjects: subjects.clone() };
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(handle_connection(client, subjects.clone()));
            }
        });
        sink
    }

    pub fn list_subjects(&self) -> Vec<String> {
        self.subjects.lock().unwrap().clone()
    }
}

async fn handle_connection(mut client: TcpStream, subjects: Subjects) -> std::io::Result<()> {
    let (reader, mut writer) = client.split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command.contains(REJECTED_RECIPIENT) {
            writer.write_all(format!("550 <{REJECTED_RECIPIENT}> does not exist\r\n").as_bytes()).await?;
            continue;
        }
        if command == "DATA" {
            writer.write_all(b"354 Start mail input\r\n").await?;
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                subjects.lock().unwrap().extend(line.strip_prefix("Subject: ").map(str::to_owned));
            }
        }
        writer.write_all(b"250 OK\r\n").await?;
    }
    Ok(())
}
