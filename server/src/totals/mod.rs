//! Stored totals.
