mod email;
mod imports;
pub mod mock_relay;
pub mod push;
mod session_changes;
mod workers;

use cuspid_server::entities::session;

use crate::support::{TestApp, TestUser};

/// A new user who has starred each of `sessions`.
async fn create_user_with_stars(app: &TestApp, sessions: &[&session::Model]) -> TestUser {
    let user = app.create_user().await;
    for session in sessions {
        user.put(&format!("/schedule/{}", session.id)).expect_success().await;
    }
    user
}

/// The session runs from 10:00 to 11:00 am in Theatre A, and the clock shows 9:00 am.
async fn create_starred_session(app: &TestApp) -> (TestUser, session::Model) {
    let session = app.create_session(&app.create_event().await).await;
    (create_user_with_stars(app, &[&session]).await, session)
}
