use std::{collections::HashMap, fmt::Display, str::FromStr};

use anyhow::{Context, anyhow, ensure};
use url::{Host, Url};

/// A set of environment variables. Errors name the variable and never print its value.
pub struct Environment(HashMap<String, String>);

impl Environment {
    pub fn from_process() -> Self {
        std::env::vars_os()
            .filter_map(|(name, value)| Some((name.into_string().ok()?, value.into_string().ok()?)))
            .collect()
    }

    /// An empty variable counts as unset.
    pub(super) fn is_set(&self, name: &str) -> bool {
        self.0.get(name).is_some_and(|value| !value.is_empty())
    }

    pub(super) fn parse_optional<T>(&self, name: &str) -> anyhow::Result<Option<T>>
    where
        T: FromStr<Err: Display>,
    {
        self.0
            .get(name)
            .filter(|_| self.is_set(name))
            .map(|value| value.parse())
            .transpose()
            .map_err(|error| anyhow!("{name} is invalid: {error}"))
    }

    pub(super) fn parse_required<T>(&self, name: &str) -> anyhow::Result<T>
    where
        T: FromStr<Err: Display>,
    {
        self.parse_optional(name)?
            .with_context(|| format!("{name} is required"))
    }

    /// Parses a comma-separated list.
    pub(super) fn parse_list(&self, name: &str) -> anyhow::Result<Vec<String>> {
        let list: String = self.parse_optional(name)?.unwrap_or_default();
        let items = list
            .split(',')
            .map(str::trim)
            .filter(|item| !item.is_empty());
        Ok(items.map(str::to_owned).collect())
    }

    /// Parses an `https://` URL, or an `http://` URL of a loopback host.
    pub(super) fn parse_web_url(&self, name: &str) -> anyhow::Result<Option<Url>> {
        let url: Option<Url> = self.parse_optional(name)?;
        if let Some(url) = &url {
            ensure!(
                url.scheme() == "https" || (url.scheme() == "http" && is_loopback(url)),
                "{name} must start with https:// unless its host is loopback"
            );
        }
        Ok(url)
    }
}

impl<N: Into<String>, V: Into<String>> FromIterator<(N, V)> for Environment {
    fn from_iter<I: IntoIterator<Item = (N, V)>>(variables: I) -> Self {
        let variables = variables.into_iter();
        Self(
            variables
                .map(|(name, value)| (name.into(), value.into()))
                .collect(),
        )
    }
}

pub(super) fn is_loopback(url: &Url) -> bool {
    // `Url::host` reports an IPv4 address as a domain under schemes such as `smtp`.
    match url.host_str().map(Host::parse) {
        Some(Ok(Host::Domain(domain))) => domain == "localhost",
        Some(Ok(Host::Ipv4(address))) => address.is_loopback(),
        Some(Ok(Host::Ipv6(address))) => address.is_loopback(),
        _ => false,
    }
}
