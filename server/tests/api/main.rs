//! Tests of the HTTP API against PostgreSQL. They compile as one binary, which links once.

#![expect(clippy::unwrap_used, reason = "a panic in a fixture fails its test")]

mod challenges;
mod feed;
mod health;
mod quizzes;
mod reports;
mod results;
mod scoring;
pub mod support;
