//! Rows with valid defaults. Each `_with` variant takes a closure that overrides columns.

use cuspid_server::entities::enums::{AustralianState, BoothSize, City, JobRole, Role};
use cuspid_server::entities::{event, exhibitor, registration, session, staff_role};
use cuspid_server::services::registrations::{self, RegistrationDetails};
use sea_orm::ActiveModelTrait;
use sea_orm::ActiveValue::Set;
use time::macros::{date, datetime};
use uuid::Uuid;

use super::{TestApp, TestUser};

impl TestApp {
    /// A published Sydney event from 18 to 20 March 2027, with voting open.
    pub async fn create_event(&self) -> event::Model {
        self.create_event_with(|_| {}).await
    }

    pub async fn create_event_with(
        &self,
        override_columns: impl FnOnce(&mut event::ActiveModel),
    ) -> event::Model {
        let id = Uuid::now_v7();
        let mut event = event::ActiveModel {
            id: Set(id),
            slug: Set(format!("sydney-{}", id.simple())),
            name: Set("Sydney Dental Expo".to_owned()),
            city: Set(City::Sydney),
            venue_name: Set("ICC Sydney".to_owned()),
            start_date: Set(date!(2027 - 03 - 18)),
            end_date: Set(date!(2027 - 03 - 20)),
            timezone: Set("Australia/Sydney".to_owned()),
            venue_lat: Set(-33.875),
            venue_lng: Set(151.199),
            geofence_meters: Set(300),
            voting_opens_at: Set(datetime!(2027-03-18 8:00 +11)),
            voting_closes_at: Set(datetime!(2027-03-20 14:00 +11)),
            check_in_code: Set("VEN2E7SY".to_owned()),
            is_published: Set(true),
            ..Default::default()
        };
        override_columns(&mut event);
        event.insert(&self.state.db).await.unwrap()
    }

    /// A session from 10:00 to 11:00 am on 18 March 2027, Sydney time.
    pub async fn create_session(&self, event: &event::Model) -> session::Model {
        self.create_session_with(event, |_| {}).await
    }

    pub async fn create_session_with(
        &self,
        event: &event::Model,
        override_columns: impl FnOnce(&mut session::ActiveModel),
    ) -> session::Model {
        let mut session = session::ActiveModel {
            id: Set(Uuid::now_v7()),
            event_id: Set(event.id),
            title: Set("Predictable posterior composites".to_owned()),
            starts_at: Set(datetime!(2027-03-18 10:00 +11)),
            ends_at: Set(datetime!(2027-03-18 11:00 +11)),
            room: Set("Theatre A".to_owned()),
            cpd_hours: Set(1.0),
            revision: Set(event.revision),
            ..Default::default()
        };
        override_columns(&mut session);
        session.insert(&self.state.db).await.unwrap()
    }

    pub async fn create_exhibitor(&self, event: &event::Model, booth_size: BoothSize) -> exhibitor::Model {
        self.create_exhibitor_with(event, |exhibitor| exhibitor.booth_size = Set(booth_size)).await
    }

    pub async fn create_exhibitor_with(
        &self,
        event: &event::Model,
        override_columns: impl FnOnce(&mut exhibitor::ActiveModel),
    ) -> exhibitor::Model {
        let mut exhibitor = exhibitor::ActiveModel {
            id: Set(Uuid::now_v7()),
            event_id: Set(event.id),
            name: Set("Acacia Imaging".to_owned()),
            booth_number: Set("A12".to_owned()),
            booth_size: Set(BoothSize::Small),
            revision: Set(event.revision),
            ..Default::default()
        };
        override_columns(&mut exhibitor);
        exhibitor.insert(&self.state.db).await.unwrap()
    }

    /// A new user, registered for `event` as Priya Raman.
    pub async fn register_attendee(&self, event: &event::Model) -> (TestUser, registration::Model) {
        let user = self.create_user().await;
        let details = RegistrationDetails {
            first_name: "Priya".to_owned(),
            last_name: "Raman".to_owned(),
            job_role: JobRole::Dentist,
            company: "Swan River Dental".to_owned(),
            state: AustralianState::Wa,
            mobile: "0491570156".to_owned(),
            cpd_number: None,
        };
        let now = self.state.clock.now();
        let registration =
            registrations::register_user(&self.state.db, user.id, event.id, details, now).await.unwrap();
        (user, registration)
    }

    pub async fn create_kiosk_staff(&self, event: &event::Model) -> TestUser {
        self.create_staff(event.id, Role::KioskStaff, None).await
    }

    pub async fn create_exhibitor_staff(&self, exhibitor: &exhibitor::Model) -> TestUser {
        self.create_staff(exhibitor.event_id, Role::ExhibitorStaff, Some(exhibitor.id)).await
    }

    async fn create_staff(&self, event_id: Uuid, role: Role, exhibitor_id: Option<Uuid>) -> TestUser {
        let user = self.create_user().await;
        let staff_role = staff_role::Model { email: user.email.clone(), event_id, role, exhibitor_id };
        staff_role::ActiveModel::from(staff_role).insert(&self.state.db).await.unwrap();
        user
    }
}
