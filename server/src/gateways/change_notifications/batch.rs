//! Announces user changes in batches, for writes that are too frequent for one `NOTIFY` statement each.

use std::time::Duration;

use sea_orm::DatabaseConnection;
use tokio::sync::mpsc;
use uuid::Uuid;

use super::{Change, send_notifications};

const MAX_BATCH_SIZE: usize = 10_000;
const MIN_BATCH_INTERVAL: Duration = Duration::from_millis(50);

pub struct BatchNotifier(mpsc::UnboundedSender<Change>);

impl BatchNotifier {
    /// The task ends when the returned value is dropped.
    pub fn spawn(db: DatabaseConnection) -> Self {
        let (sender, receiver) = mpsc::unbounded_channel();
        tokio::spawn(send_batches(db, receiver));
        Self(sender)
    }

    /// Call after the commit. If the announcement fails, the app sees the change at its next refetch.
    pub fn enqueue_user_change(&self, user_id: Uuid) {
        // `send` fails only when the runtime is shutting down.
        let _ = self.0.send(Change::User { user_id });
    }
}

async fn send_batches(db: DatabaseConnection, mut receiver: mpsc::UnboundedReceiver<Change>) {
    let mut changes = Vec::new();
    while receiver.recv_many(&mut changes, MAX_BATCH_SIZE).await > 0 {
        if let Err(error) = send_notifications(&db, &changes).await {
            tracing::warn!(?error, change_count = changes.len(), "cannot announce user changes");
        }
        changes.clear();
        tokio::time::sleep(MIN_BATCH_INTERVAL).await;
    }
}
