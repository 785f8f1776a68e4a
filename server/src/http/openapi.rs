//! The parts of the OpenAPI document that every operation shares.

use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, RefOr, Response,
        path::Operation,
        security::{HttpAuthScheme, HttpBuilder, SecurityScheme},
    },
};

use crate::error::{PROBLEM_CONTENT_TYPE, Problem};

#[derive(OpenApi)]
#[openapi(
    info(title = "Tallywell API", description = "The API behind the Tallywell app."),
    components(schemas(Problem)),
    security(("bearer" = ["member"])),
)]
pub(super) struct BaseDocument;

/// Adds the security scheme, and a problem body to every error response.
pub(super) fn complete_document(mut document: openapi::OpenApi) -> openapi::OpenApi {
    document.info.license = None;
    let bearer = HttpBuilder::new()
        .scheme(HttpAuthScheme::Bearer)
        .bearer_format("JWT")
        .description(Some(
            "An operation names the lowest role that it accepts: member, leader or hr. \
             One that names no role accepts any signed-in account.",
        ));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", SecurityScheme::Http(bearer.build()));

    for item in document.paths.paths.values_mut() {
        [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ]
        .into_iter()
        .flatten()
        .for_each(add_problem_responses);
    }
    document
}

fn add_problem_responses(operation: &mut Operation) {
    let responses = &mut operation.responses.responses;
    responses.insert(
        "4XX".into(),
        Response::new("The request was refused.").into(),
    );
    responses.insert("5XX".into(), Response::new("The server failed.").into());
    for (status, response) in responses {
        if let RefOr::T(response) = response
            && status.starts_with(['4', '5'])
            && response.content.is_empty()
        {
            let content = Content::new(Some(Ref::from_schema_name("Problem")));
            response
                .content
                .insert(PROBLEM_CONTENT_TYPE.into(), content.into());
        }
    }
}
