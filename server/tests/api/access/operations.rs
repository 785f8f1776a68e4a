use reqwest::Method;
use serde_json::Value;
use tallywell_server::http::build_openapi;

/// What a caller has, or the least that an operation requires.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Access {
    Public,
    Account,
    Member,
    Leader,
    Hr,
}

pub struct Operation {
    pub id: String,
    pub method: Method,
    pub path_template: String,
    pub access: Access,
    /// Whether a parameter or the request body holds a UUID.
    pub takes_id: bool,
    pub has_body: bool,
}

impl Operation {
    /// Fills in the path template with the value that `get_value` returns for each parameter's
    /// preceding segment, such as `teams` in `/teams/{id}`.
    pub fn build_path(&self, get_value: impl Fn(&str) -> String) -> String {
        let segments: Vec<&str> = self.path_template.split('/').collect();
        segments
            .array_windows()
            .map(|[previous, segment]| {
                let value = if segment.starts_with('{') {
                    get_value(previous)
                } else {
                    (*segment).to_owned()
                };
                ["/", &value].concat()
            })
            .collect()
    }
}

pub fn list_operations() -> Vec<Operation> {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut operations = Vec::new();
    for (path_template, item) in document["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            operations.push(Operation {
                id: operation["operationId"].as_str().unwrap().to_owned(),
                method: method.to_uppercase().parse().unwrap(),
                path_template: path_template.clone(),
                access: parse_access(operation.get("security").unwrap_or(&document["security"])),
                takes_id: contains_uuid(&document, &operation["parameters"])
                    || contains_uuid(&document, &operation["requestBody"]),
                has_body: operation.get("requestBody").is_some(),
            });
        }
    }
    operations
}

fn parse_access(security: &Value) -> Access {
    let Some(roles) = security[0].get("bearer") else {
        return Access::Public;
    };
    match roles[0].as_str() {
        None => Access::Account,
        Some("member") => Access::Member,
        Some("leader") => Access::Leader,
        Some("hr") => Access::Hr,
        Some(role) => panic!("unknown role {role}"),
    }
}

fn contains_uuid(document: &Value, node: &Value) -> bool {
    match node {
        Value::Array(items) => items.iter().any(|item| contains_uuid(document, item)),
        Value::Object(fields) => {
            fields
                .iter()
                .any(|(name, value)| match (name.as_str(), value.as_str()) {
                    ("format", Some(format)) => format == "uuid",
                    ("$ref", Some(reference)) => {
                        contains_uuid(document, document.pointer(&reference[1..]).unwrap())
                    }
                    _ => contains_uuid(document, value),
                })
        }
        _ => false,
    }
}
