use std::cell::RefCell;
use std::collections::HashMap;
use std::sync::Arc;

use axum::http::Method;
use axum_test::multipart::{MultipartForm, Part};
use axum_test::{TestRequest, TestResponse, TestServer};
use cuspid_server::services::organisers;
use scraper::Html;

use super::page::Page;
use crate::support::TestApp;

pub const ORGANISER_EMAIL: &str = "organiser@example.com";
/// Selects the form of a page that creates or edits something.
pub const EDITOR: &str = "form[data-unsaved]";

/// Keeps cookies, follows redirects, and submits forms with the values that their page rendered.
pub struct Browser {
    server: Arc<TestServer>,
    cookies: RefCell<HashMap<String, String>>,
}

impl TestApp {
    pub fn open_browser(&self) -> Browser {
        Browser { server: self.server.clone(), cookies: RefCell::default() }
    }

    pub async fn add_organiser(&self, email: &str) {
        organisers::add_organiser(&self.state.db, &email.parse().unwrap(), self.state.clock.now())
            .await
            .unwrap();
    }

    pub async fn sign_in_organiser(&self) -> Browser {
        self.add_organiser(ORGANISER_EMAIL).await;
        let browser = self.open_browser();
        self.enter_emailed_code(&browser, "/admin", ORGANISER_EMAIL).await;
        browser
    }

    /// Completes both steps of the code form that `url` leads to.
    pub async fn enter_emailed_code(&self, browser: &Browser, url: &str, email: &str) -> Page {
        let code_page = browser.submit_form_at(url, "form", &[("email", email)]).await;
        browser.submit_form(&code_page, "form", &[("code", &self.mailer.get_last_code())]).await
    }
}

impl Browser {
    pub fn create_request(&self, method: Method, url: &str) -> TestRequest {
        let cookies: Vec<_> =
            self.cookies.borrow().iter().map(|(name, value)| format!("{name}={value}")).collect();
        self.server.method(method, url).add_header("cookie", cookies.join("; "))
    }

    pub async fn open_page(&self, url: &str) -> Page {
        self.follow_redirects(url, self.create_request(Method::GET, url).await).await
    }

    pub async fn download_rows(&self, url: &str) -> Vec<HashMap<String, String>> {
        let response = self.create_request(Method::GET, url).await;
        response.assert_header("content-type", "text/csv; charset=utf-8");
        csv::Reader::from_reader(&response.as_bytes()[..]).deserialize().map(Result::unwrap).collect()
    }

    pub async fn submit_form_at(&self, url: &str, selector: &str, changes: &[(&str, &str)]) -> Page {
        self.submit_form(&self.open_page(url).await, selector, changes).await
    }

    pub async fn submit_form(&self, page: &Page, selector: &str, changes: &[(&str, &str)]) -> Page {
        let (url, values) = prepare_submission(page, selector, changes);
        self.follow_redirects(url, self.create_request(Method::POST, url).form(&values).await).await
    }

    /// Submits the page's multipart form with `content` in its file input.
    pub async fn upload_file(
        &self,
        page: &Page,
        content: impl Into<Vec<u8>>,
        changes: &[(&str, &str)],
    ) -> Page {
        let (url, values) = prepare_submission(page, "form[enctype='multipart/form-data']", changes);
        let file_field = page.get_element("[type=file]").attr("name").unwrap();
        let form = MultipartForm::new().add_part(file_field, Part::bytes(content.into()).file_name("upload"));
        let form = values.into_iter().fold(form, |form, (name, value)| form.add_text(name, value));
        self.follow_redirects(url, self.create_request(Method::POST, url).multipart(form).await).await
    }

    async fn follow_redirects(&self, url: &str, response: TestResponse) -> Page {
        for header in response.iter_headers_by_name("set-cookie") {
            let (name, value) = header.to_str().unwrap().split(';').next().unwrap().split_once('=').unwrap();
            self.cookies.borrow_mut().insert(name.to_owned(), value.to_owned());
        }
        match response.maybe_header("location") {
            Some(location) => Box::pin(self.open_page(location.to_str().unwrap())).await,
            None => Page {
                url: url.to_owned(),
                status: response.status_code(),
                document: Html::parse_document(&response.text()),
            },
        }
    }
}

fn prepare_submission<'a>(
    page: &'a Page,
    selector: &str,
    changes: &[(&str, &str)],
) -> (&'a str, Vec<(String, String)>) {
    let mut values = page.list_form_values(selector);
    values.retain(|(name, _)| changes.iter().all(|(changed_name, _)| changed_name != name));
    for (name, value) in changes {
        assert!(page.has_element(&format!("{selector} [name={name}]")), "{selector} has no field {name}");
        values.push((name.to_string(), value.to_string()));
    }
    (page.get_element(selector).attr("action").unwrap_or(&page.url), values)
}
