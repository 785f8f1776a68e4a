use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The animal that stands for a member.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "avatar", rename_all = "snake_case")]
pub enum Avatar {
    Fox,
    Panda,
    Owl,
    Otter,
    Penguin,
    Koala,
    Lion,
    Frog,
    Tiger,
    Rabbit,
    Bear,
    Cat,
    Dog,
    Hedgehog,
    Turtle,
    Dolphin,
}

impl Avatar {
    const ALL: [Self; 16] = [
        Self::Fox,
        Self::Panda,
        Self::Owl,
        Self::Otter,
        Self::Penguin,
        Self::Koala,
        Self::Lion,
        Self::Frog,
        Self::Tiger,
        Self::Rabbit,
        Self::Bear,
        Self::Cat,
        Self::Dog,
        Self::Hedgehog,
        Self::Turtle,
        Self::Dolphin,
    ];

    pub fn pick_random() -> Self {
        Self::ALL[rand::random_range(..Self::ALL.len())]
    }
}
