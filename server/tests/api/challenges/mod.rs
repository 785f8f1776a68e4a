mod browsing;
mod editing;
mod lifecycle;
mod shared_goal;
mod validation;
