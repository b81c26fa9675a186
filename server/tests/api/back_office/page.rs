use axum::http::StatusCode;
use scraper::{ElementRef, Html, Selector};

/// A parsed HTML response.
pub struct Page {
    pub url: String,
    pub status: StatusCode,
    pub document: Html,
}

impl Page {
    pub fn list_texts(&self, selector: &str) -> Vec<String> {
        let collapse_whitespace = |text: String| text.split_whitespace().collect::<Vec<_>>().join(" ");
        let elements = list_descendants(self.document.root_element(), selector);
        elements.iter().map(|element| collapse_whitespace(element.text().collect())).collect()
    }

    pub fn list_attributes(&self, selector: &str, name: &str) -> Vec<String> {
        let elements = list_descendants(self.document.root_element(), selector);
        elements.iter().filter_map(|element| element.attr(name)).map(str::to_owned).collect()
    }

    #[track_caller]
    pub fn get_element(&self, selector: &str) -> ElementRef<'_> {
        match list_descendants(self.document.root_element(), selector).first() {
            Some(element) => *element,
            None => panic!("no match for {selector} at {}: {:?}", self.url, self.list_texts("main")),
        }
    }

    pub fn has_element(&self, selector: &str) -> bool {
        !self.list_texts(selector).is_empty()
    }

    #[track_caller]
    pub fn assert_text(&self, selector: &str, expected: &str) {
        let texts = self.list_texts(selector);
        assert!(
            texts.iter().any(|text| text.contains(expected)),
            "expected {expected:?} in {selector}, got {texts:?}"
        );
    }

    /// Lists what a browser would submit for the form at `selector`.
    pub fn list_form_values(&self, selector: &str) -> Vec<(String, String)> {
        let controls = list_descendants(self.get_element(selector), "input[name], select, textarea");
        let read_control =
            |control: ElementRef| Some((control.attr("name")?.to_owned(), read_value(control)?));
        controls.into_iter().filter_map(read_control).collect()
    }

    pub fn get_value(&self, name: &str) -> String {
        read_value(self.get_element(&format!("[name={name}]"))).unwrap()
    }
}

fn list_descendants<'a>(element: ElementRef<'a>, selector: &str) -> Vec<ElementRef<'a>> {
    element.select(&Selector::parse(selector).unwrap()).collect()
}

fn read_value(control: ElementRef) -> Option<String> {
    let value = match (control.value().name(), control.attr("type")) {
        ("textarea", _) => return Some(control.text().collect()),
        ("select", _) => {
            list_descendants(control, "option:first-child, option[selected]").last()?.attr("value")
        }
        (_, Some("file")) => return None,
        (_, Some("checkbox")) if control.attr("checked").is_none() => return None,
        _ => control.attr("value"),
    };
    Some(value.unwrap_or_default().to_owned())
}
