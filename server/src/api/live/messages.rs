//! Wire types of the WebSocket. Each message is one JSON text frame.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::gateways::change_notifications::{Change, Update};

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
#[schema(as = LiveClientMessage)]
pub enum ClientMessage {
    /// The first message, unless the upgrade request had an `Authorization` header.
    Authenticate { token: String },
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
#[schema(as = LiveServerMessage)]
pub enum ServerMessage {
    /// Every later change will be reported. Sync now for the earlier ones.
    #[serde(rename_all = "camelCase")]
    Ready { heartbeat_seconds: u16 },
    /// The event or its content changed.
    #[serde(rename_all = "camelCase")]
    ContentChanged { event_id: Uuid, revision: i64 },
    /// The user's own data changed.
    UserChanged,
    /// Changes may have been missed. Sync content and the user's own data.
    Resync,
    /// Shows that the connection is alive, because React Native does not expose WebSocket pings.
    Heartbeat,
}

impl From<Update> for ServerMessage {
    fn from(update: Update) -> Self {
        match update {
            Update::Change(Change::Content { event_id, revision }) => {
                Self::ContentChanged { event_id, revision }
            }
            Update::Change(Change::User { .. }) => Self::UserChanged,
            Update::Gap => Self::Resync,
        }
    }
}
