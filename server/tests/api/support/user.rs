use std::sync::Arc;

use axum_test::{TestRequest, TestServer};
use cuspid_server::services::{auth_sessions, users};
use uuid::Uuid;

use super::TestApp;

/// A signed-in device. Its requests carry the bearer token.
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub token: String,
    server: Arc<TestServer>,
}

impl TestApp {
    pub async fn create_user(&self) -> TestUser {
        self.sign_in_as(&format!("user-{}@example.com", Uuid::new_v4().simple())).await
    }

    /// Creates an `AuthSession` directly, without a sign-in code.
    pub async fn sign_in_as(&self, email: &str) -> TestUser {
        let now = self.state.clock.now();
        let user = users::get_or_create_user(&self.state.db, &email.parse().unwrap(), now).await.unwrap();
        let auth_session_id = auth_sessions::create_auth_session(&self.state.db, user.id, now).await.unwrap();
        let token = self.state.keys.sign_token(auth_session_id).unwrap();
        TestUser { id: user.id, email: user.email, token, server: self.server.clone() }
    }
}

impl TestUser {
    pub fn get(&self, path: &str) -> TestRequest {
        self.server.get(path).authorization_bearer(&self.token)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.server.post(path).authorization_bearer(&self.token)
    }

    pub fn put(&self, path: &str) -> TestRequest {
        self.server.put(path).authorization_bearer(&self.token)
    }

    pub fn patch(&self, path: &str) -> TestRequest {
        self.server.patch(path).authorization_bearer(&self.token)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.server.delete(path).authorization_bearer(&self.token)
    }
}
