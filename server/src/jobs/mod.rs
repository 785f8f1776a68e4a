//! Background jobs, on apalis over PostgreSQL.

mod job;
mod queue;

pub use self::{
    job::Job,
    queue::{Priority, enqueue, enqueue_all},
};
