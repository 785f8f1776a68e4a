//! Tests that walk the OpenAPI document, so that they cover each new route.

#[cfg(feature = "fuzzing")]
mod fuzzing;
mod operations;
mod privacy;
mod roles;
mod samples;
mod tenants;
