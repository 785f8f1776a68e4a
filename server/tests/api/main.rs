//! Tests of the HTTP API against PostgreSQL. They compile as one binary, which links once.

#![expect(clippy::unwrap_used, reason = "a panic in a fixture fails its test")]

mod billing;
mod bulk_invitations;
mod challenges;
mod feed;
mod health;
mod inbox;
mod invites;
mod member_removal;
mod members;
mod moderation;
mod organizations;
mod profile;
mod quizzes;
mod reminders;
mod reports;
mod results;
mod scoring;
pub mod support;
mod teams;
