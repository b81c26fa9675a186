use std::fmt::Display;

use cuspid_server::entities::{event, exhibitor, registration, session};
use cuspid_server::services::{attendance, votes};
use sea_orm::{ActiveModelTrait, EntityTrait, IntoActiveModel};

use super::browser::{Browser, EDITOR};
use super::page::Page;
use crate::support::TestApp;

/// A published event, and an organiser who is signed in.
pub struct BackOffice {
    pub app: TestApp,
    pub browser: Browser,
    pub event: event::Model,
}

impl BackOffice {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        Self { browser: app.sign_in_organiser().await, event: app.create_event().await, app }
    }

    pub fn get_url(&self, subpath: impl Display) -> String {
        format!("/admin/events/{}{subpath}", self.event.id)
    }

    pub async fn open_page(&self, subpath: impl Display) -> Page {
        self.browser.open_page(&self.get_url(subpath)).await
    }

    pub async fn submit_editor(&self, subpath: impl Display, changes: &[(&str, &str)]) -> Page {
        self.browser.submit_form_at(&self.get_url(subpath), EDITOR, changes).await
    }

    /// Opens `subpath` and submits its form whose address ends with `/{action}`.
    pub async fn submit_action(&self, subpath: impl Display, action: &str, changes: &[(&str, &str)]) -> Page {
        self.browser
            .submit_form_at(&self.get_url(subpath), &format!("form[action$='/{action}']"), changes)
            .await
    }

    pub async fn list_rows<E: EntityTrait>(&self) -> Vec<E::Model> {
        E::find().all(&self.app.state.db).await.unwrap()
    }

    pub async fn get_only_row<E: EntityTrait>(&self) -> E::Model {
        let mut rows = self.list_rows::<E>().await;
        assert_eq!(rows.len(), 1);
        rows.remove(0)
    }

    pub async fn create_registration_with(
        &self,
        override_columns: impl FnOnce(&mut registration::ActiveModel),
    ) -> registration::Model {
        let mut registration = self.app.register_attendee(&self.event).await.1.into_active_model();
        override_columns(&mut registration);
        registration.update(&self.app.state.db).await.unwrap()
    }

    pub async fn add_star(&self, session: &session::Model) {
        let user = self.app.create_user().await;
        user.put(&format!("/schedule/{}", session.id)).await.assert_status_success();
    }

    pub async fn add_attendance(&self, session: &session::Model) -> registration::Model {
        let (_, registration) = self.app.register_attendee(&self.event).await;
        let state = &self.app.state;
        attendance::add_attendance(
            &state.db,
            registration.id,
            session.id,
            "Scanner failed",
            state.clock.now(),
        )
        .await
        .unwrap();
        registration
    }

    pub async fn add_voided_attendance(&self, session: &session::Model) {
        let registration = self.add_attendance(session).await;
        let state = &self.app.state;
        attendance::void_attendance(&state.db, registration.id, session.id, "Left early", state.clock.now())
            .await
            .unwrap();
    }

    pub async fn add_vote(&self, exhibitor: &exhibitor::Model) {
        let (user, _) = self.app.register_attendee(&self.event).await;
        votes::cast_vote(&self.app.state.db, user.id, exhibitor.id, self.app.state.clock.now())
            .await
            .unwrap();
    }
}
