//! The parts of the OpenAPI document that are common to all operations.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};

use super::error::ErrorBody;
use super::live::messages::{ClientMessage, ServerMessage};
use crate::services::notices::PushData;

/// Lists the schemas that no operation refers to.
#[derive(OpenApi)]
#[openapi(info(title = "Cuspid API"), security(("bearer" = [])), components(schemas(ErrorBody, ClientMessage, ServerMessage, PushData)))]
struct BaseDocument;

/// Adds the title, the bearer scheme and the error response to the `operations` collected from the handlers.
pub fn complete_document(operations: openapi::OpenApi) -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(operations);
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document.components.get_or_insert_default().add_security_scheme("bearer", bearer_scheme);

    let error_content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let error_response =
        ResponseBuilder::new().description("Error").content("application/json", error_content).build();
    for path in document.paths.paths.values_mut() {
        let operations = [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            operation.responses.responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}
