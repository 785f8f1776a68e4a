//! The choices of the time zone picker. Hermes cannot list them on the phone.

use serde::Serialize;
use utoipa::ToSchema;

use crate::auth::HrAdmin;
use crate::http::Json;

/// The database's other names, such as `US/Pacific` and `Etc/GMT+5`, are legacy or misleading.
const AREAS: [&str; 10] = [
    "Africa",
    "America",
    "Antarctica",
    "Arctic",
    "Asia",
    "Atlantic",
    "Australia",
    "Europe",
    "Indian",
    "Pacific",
];

#[derive(Debug, Serialize, ToSchema)]
pub struct TimeZoneList {
    items: Vec<String>,
}

/// Lists the `Area/City` time zone names and `UTC`, sorted.
#[utoipa::path(
    get,
    path = "/time-zones",
    tag = "organizations",
    security(("bearer" = ["hr"])),
    responses((status = 200, description = "The time zone names", body = TimeZoneList)),
)]
pub async fn list_time_zones(_admin: HrAdmin) -> Json<TimeZoneList> {
    let mut items: Vec<String> = jiff::tz::db()
        .available()
        .map(|name| name.to_string())
        .filter(|name| {
            name.split_once('/')
                .is_some_and(|(area, _)| AREAS.contains(&area))
        })
        .chain(["UTC".to_owned()])
        .collect();
    items.sort();
    Json(TimeZoneList { items })
}
