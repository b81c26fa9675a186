//! A local server with gorush's request and response format.

use std::collections::{HashMap, VecDeque};
use std::sync::{Arc, Mutex};

use axum::extract::State;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use axum::routing::post;
use axum::{Json, Router};
use serde_json::{Value, json};
use tokio::net::TcpListener;

const MASK_LENGTH: usize = 10;

#[derive(Default)]
struct RelayState {
    notifications: Vec<Value>,
    /// The token and text of each push that was accepted.
    deliveries: Vec<(String, String)>,
    is_unavailable: bool,
    scripted_responses: VecDeque<Response>,
    errors_by_token: HashMap<String, String>,
}

pub struct MockRelay {
    pub url: String,
    state: Arc<Mutex<RelayState>>,
}

impl MockRelay {
    pub async fn start() -> Self {
        let state = Arc::<Mutex<RelayState>>::default();
        let router = Router::new().route("/api/push", post(handle_push)).with_state(state.clone());
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}/api/push", listener.local_addr().unwrap());
        tokio::spawn(axum::serve(listener, router).into_future());
        Self { url, state }
    }

    pub fn set_unavailable(&self, is_unavailable: bool) {
        self.state.lock().unwrap().is_unavailable = is_unavailable;
    }

    /// Answers one request with `response`, and delivers nothing for it.
    pub fn enqueue_response(&self, response: impl IntoResponse) {
        self.state.lock().unwrap().scripted_responses.push_back(response.into_response());
    }

    pub fn fail_next_push_to(&self, token: &str, error: &str) {
        self.state.lock().unwrap().errors_by_token.insert(token.to_owned(), error.to_owned());
    }

    /// Includes the notifications of failed requests.
    pub fn list_notifications(&self) -> Vec<Value> {
        self.state.lock().unwrap().notifications.clone()
    }

    pub fn list_delivered_texts(&self, token: &str) -> Vec<String> {
        let deliveries = &self.state.lock().unwrap().deliveries;
        deliveries.iter().filter(|(recipient, _)| recipient == token).map(|(_, text)| text.clone()).collect()
    }
}

async fn handle_push(State(state): State<Arc<Mutex<RelayState>>>, Json(body): Json<Value>) -> Response {
    let mut state = state.lock().unwrap();
    let notifications = body["notifications"].as_array().unwrap();
    state.notifications.extend(notifications.clone());
    if state.is_unavailable {
        return StatusCode::SERVICE_UNAVAILABLE.into_response();
    }
    if let Some(response) = state.scripted_responses.pop_front() {
        return response;
    }

    let mut logs = Vec::new();
    for notification in notifications {
        let text = notification["message"].as_str().unwrap();
        for token in notification["tokens"].as_array().unwrap().iter().filter_map(Value::as_str) {
            match state.errors_by_token.remove(token) {
                Some(error) => {
                    logs.push(json!({ "type": "failed-push", "token": mask_token(token), "error": error }))
                }
                None => state.deliveries.push((token.to_owned(), text.to_owned())),
            }
        }
    }
    Json(json!({ "success": "ok", "logs": logs })).into_response()
}

fn mask_token(token: &str) -> String {
    let mask = "*".repeat(MASK_LENGTH);
    format!("{mask}{}{mask}", &token[MASK_LENGTH..token.len() - MASK_LENGTH])
}
