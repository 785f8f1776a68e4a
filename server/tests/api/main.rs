//! Tests of the HTTP API against PostgreSQL. They compile as one binary, which links once.

#![expect(clippy::unwrap_used, reason = "a panic in a fixture fails its test")]

mod access;
mod auth;
mod billing;
mod bulk_invitations;
mod challenges;
mod connections;
mod data_export;
mod event_stream;
mod faults;
mod feed;
mod health;
mod inbox;
mod invites;
mod mail;
mod member_events;
mod member_removal;
mod members;
mod moderation;
mod operations;
mod organizations;
mod profile;
mod public_files;
mod quizzes;
mod rate_limits;
mod reminders;
mod reports;
mod request_limits;
mod results;
mod scoring;
mod strava;
mod support;
mod teams;
mod upgrade;
