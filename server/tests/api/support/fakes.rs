use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, Ordering};

use async_trait::async_trait;
use cuspid_server::gateways::clock::Clock;
use cuspid_server::gateways::mail::{MailError, MailMessage, Mailer};
use time::{Duration, OffsetDateTime};

pub struct FakeClock(Mutex<OffsetDateTime>);

impl FakeClock {
    pub fn new(time: OffsetDateTime) -> Self {
        Self(Mutex::new(time))
    }

    pub fn set_time(&self, time: OffsetDateTime) {
        *self.0.lock().unwrap() = time;
    }

    pub fn advance_time(&self, duration: Duration) {
        self.set_time(self.now() + duration);
    }
}

impl Clock for FakeClock {
    fn now(&self) -> OffsetDateTime {
        *self.0.lock().unwrap()
    }
}

#[derive(Default)]
pub struct FakeMailer {
    messages: Mutex<Vec<MailMessage>>,
    is_failing: AtomicBool,
    recipient_to_fail: Mutex<Option<String>>,
}

impl FakeMailer {
    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }

    pub fn fail_next_message_to(&self, recipient: &str) {
        *self.recipient_to_fail.lock().unwrap() = Some(recipient.to_owned());
    }

    pub fn list_messages(&self) -> Vec<MailMessage> {
        self.messages.lock().unwrap().clone()
    }

    pub fn list_recipients(&self) -> Vec<String> {
        self.list_messages().into_iter().map(|message| message.recipient).collect()
    }

    pub fn get_last_code(&self) -> String {
        self.list_messages().last().expect("no message was sent").subject[..6].to_owned()
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_message(&self, message: MailMessage) -> Result<(), MailError> {
        if self.is_failing.load(Ordering::SeqCst) {
            return Err(MailError("connection refused".to_owned()));
        }
        if self
            .recipient_to_fail
            .lock()
            .unwrap()
            .take_if(|recipient| *recipient == message.recipient)
            .is_some()
        {
            return Err(MailError("SMTP status 451".to_owned()));
        }
        self.messages.lock().unwrap().push(message);
        Ok(())
    }
}
