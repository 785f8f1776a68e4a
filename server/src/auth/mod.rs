//! Accounts and sessions. This is the only module that reads the `auth` schema.

mod access_token;
mod accounts;
mod email_address;
mod extractors;

pub use self::{
    access_token::TokenKeys,
    accounts::{AccountDetails, find_account_id, find_email, get_account_details},
    email_address::EmailAddress,
    extractors::{Account, Caller, HrAdmin, Leader, Role},
};
