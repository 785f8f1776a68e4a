mod browsing;
mod editing;
mod lifecycle;
mod validation;
