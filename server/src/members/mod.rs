//! Members: their own profile, HR's administration of them, and how a membership ends.

mod alias;
mod avatar;
mod blocks;
mod directory;
mod enrollment;
mod profile;
mod queries;
mod removal;
mod roles;

use utoipa_axum::router::OpenApiRouter;

pub use self::alias::parse_alias;
pub use self::avatar::Avatar;
pub use self::blocks::ensure_not_blocked;
pub use self::enrollment::{NewMember, insert_member, reset_alias, suggest_identity};
pub use self::profile::{Profile, find_profile};
pub use self::queries::{list_hr_account_ids, list_team_member_ids};
pub use self::removal::{complete_due_removals, delete_account_members};
pub use self::roles::{begin_hr_transaction, grant_hr_role};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(profile::routes())
        .merge(directory::routes())
        .merge(removal::routes())
        .merge(blocks::routes())
}
