//! Rows inserted by SQL, for tests whose subject is not their creation.

use std::ops::Deref;

use tallywell_server::auth::Role;
use uuid::Uuid;

use super::{Client, TestApp};

/// A signed-in account. It dereferences to its [`Client`].
#[derive(Clone)]
pub struct TestAccount {
    pub id: Uuid,
    pub email: String,
    pub client: Client,
}

/// A signed-in member. It dereferences to its [`Client`].
#[derive(Clone)]
pub struct TestMember {
    pub id: Uuid,
    pub alias: String,
    pub team_id: Uuid,
    pub account: TestAccount,
}

/// An organization in UTC on its 14-day trial, with the team "General" and one HR admin.
#[derive(Clone)]
pub struct TestOrganization {
    pub id: Uuid,
    pub team_id: Uuid,
    pub hr: TestMember,
}

impl Deref for TestAccount {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

impl Deref for TestMember {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.account.client
    }
}

impl TestApp {
    /// Creates an account with no password and no organization.
    pub async fn create_account(&self) -> TestAccount {
        let email = format!("{}@staff.example", Uuid::new_v4().simple());
        let (id, session_id) = sqlx::query_as(
            "WITH account AS (
                INSERT INTO auth.accounts (email, created_at) VALUES ($1, $2) RETURNING id
            )
            INSERT INTO auth.sessions (account_id, created_at, expires_at)
            SELECT id, $2, $2 + interval '10 years' FROM account
            RETURNING account_id, id",
        )
        .bind(&email)
        .bind(self.now())
        .fetch_one(&self.pool)
        .await
        .unwrap();
        let client = self
            .build_anonymous_client()
            .with_session(self.state.clone(), id, session_id);
        TestAccount { id, email, client }
    }

    /// Returns a client for the stored session of `member_id`.
    pub async fn build_member_client(&self, member_id: Uuid) -> Client {
        let (account_id, session_id) = sqlx::query_as(
            "SELECT account_id, sessions.id FROM members JOIN auth.sessions USING (account_id)
            WHERE members.id = $1",
        )
        .bind(member_id)
        .fetch_one(&self.pool)
        .await
        .unwrap();
        self.build_anonymous_client()
            .with_session(self.state.clone(), account_id, session_id)
    }

    pub async fn create_organization(&self) -> TestOrganization {
        let id = sqlx::query_scalar(
            "INSERT INTO organizations (name, time_zone, trial_ends_at, created_at)
            VALUES ('Acme Ops', 'UTC', $1 + interval '336 hours', $1) RETURNING id",
        )
        .bind(self.now())
        .fetch_one(&self.pool)
        .await
        .unwrap();
        let team_id = self.create_team(id, "General").await;
        let hr = self.create_member(team_id, Role::Hr).await;
        TestOrganization { id, team_id, hr }
    }

    pub async fn create_team(&self, organization_id: Uuid, name: &str) -> Uuid {
        sqlx::query_scalar(
            "INSERT INTO teams (organization_id, name, name_key, created_at)
            VALUES ($1, $2, lower($2), $3) RETURNING id",
        )
        .bind(organization_id)
        .bind(name)
        .bind(self.now())
        .fetch_one(&self.pool)
        .await
        .unwrap()
    }

    /// Creates an employee in the organization's first team.
    pub async fn create_employee(&self, organization: &TestOrganization) -> TestMember {
        self.create_member(organization.team_id, Role::Employee)
            .await
    }

    /// Creates a member in UTC with a random alias.
    pub async fn create_member(&self, team_id: Uuid, role: Role) -> TestMember {
        let alias = format!("Fox{:08x}", rand::random::<u32>());
        self.create_member_with_alias(team_id, role, &alias).await
    }

    pub async fn create_member_with_alias(
        &self,
        team_id: Uuid,
        role: Role,
        alias: &str,
    ) -> TestMember {
        let account = self.create_account().await;
        let id = sqlx::query_scalar(
            "INSERT INTO members
                (organization_id, account_id, team_id, alias, alias_key, avatar, role, time_zone, joined_at)
            SELECT organization_id, $2, id, $3, lower($3), 'fox', $4, 'UTC', $5 FROM teams WHERE id = $1
            RETURNING id",
        )
        .bind(team_id)
        .bind(account.id)
        .bind(alias)
        .bind(role)
        .bind(self.now())
        .fetch_one(&self.pool)
        .await
        .unwrap();
        TestMember {
            id,
            alias: alias.to_owned(),
            team_id,
            account,
        }
    }
}
