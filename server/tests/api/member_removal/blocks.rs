//! The blocks that stop a removed member from rejoining.

use serde_json::json;

use super::RemovalFixture;
use crate::auth::{build_client, sign_in_by_email};
use crate::support::{Client, get_id, pluck_values};

#[tokio::test]
async fn member_removed_by_alias_rejoins_only_after_the_block_is_lifted() {
    let fixture = RemovalFixture::start().await;
    let hr = &fixture.organization.hr;
    fixture.remove_by_alias().await;
    fixture
        .rejoin_organization()
        .await
        .expect_problem(403, "memberBlocked");

    let block = &hr.get_json("/blocks").await["items"][0];
    hr.delete(&format!("/blocks/{}", get_id(block)))
        .await
        .expect_status(204);

    assert_eq!(block["alias"], fixture.member.alias);
    fixture.rejoin_organization().await.expect_status(201);
}

#[tokio::test]
async fn block_does_not_apply_to_another_organization() {
    let fixture = RemovalFixture::start().await;
    let other = fixture.app.create_organization().await;
    let invite = fixture.app.create_invite(&other, 1).await;

    fixture.remove_by_email().await;
    fixture.remove_by_alias().await;

    fixture
        .member
        .join_organization(&invite["code"], "BlueFox", other.team_id)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn member_removed_by_email_rejoins_only_after_the_block_is_lifted() {
    let fixture = RemovalFixture::start().await;
    fixture.remove_by_email().await;
    fixture
        .rejoin_organization()
        .await
        .expect_problem(403, "memberBlocked");

    fixture
        .post_address("/blocks/lift", &fixture.member.account.email)
        .await
        .expect_status(204);

    fixture.rejoin_organization().await.expect_status(201);
}

#[tokio::test]
async fn block_by_email_follows_a_changed_address() {
    let fixture = RemovalFixture::start().await;
    fixture.remove_by_email().await;

    sqlx::query("UPDATE auth.accounts SET email = 'changed@staff.example' WHERE id = $1")
        .bind(fixture.member.account.id)
        .execute(&fixture.app.pool)
        .await
        .unwrap();

    fixture
        .rejoin_organization()
        .await
        .expect_problem(403, "memberBlocked");
}

#[tokio::test]
async fn address_does_not_lift_a_block_by_alias() {
    let fixture = RemovalFixture::start().await;
    fixture.remove_by_alias().await;

    let response = fixture
        .post_address("/blocks/lift", &fixture.member.account.email)
        .await;

    response.expect_field_error("email");
    fixture
        .rejoin_organization()
        .await
        .expect_problem(403, "memberBlocked");
}

/// Removes the member by alias, deletes their account, and signs up again with their address.
async fn recreate_removed_account(fixture: &RemovalFixture) -> Client {
    let (app, email) = (&fixture.app, &fixture.member.account.email);
    fixture.remove_by_alias().await;
    fixture.member.delete("/me").await.expect_status(204);
    app.take_mails().await;
    build_client(app, &sign_in_by_email(app, email).await)
}

#[tokio::test]
async fn block_by_alias_persists_after_the_deletion_of_the_account() {
    let fixture = RemovalFixture::start().await;
    let invite = fixture.app.create_invite(&fixture.organization, 1).await;

    let new_account = recreate_removed_account(&fixture).await;

    new_account
        .look_up_invite(&invite["code"])
        .await
        .expect_problem(403, "memberBlocked");
}

#[tokio::test]
async fn block_of_a_deleted_account_is_listed_without_its_alias() {
    let fixture = RemovalFixture::start().await;

    recreate_removed_account(&fixture).await;

    let blocks = fixture.organization.hr.get_json("/blocks").await;
    assert_eq!(pluck_values(&blocks["items"], "/alias"), json!([null]));
}

#[tokio::test]
async fn address_does_not_lift_the_block_of_a_deleted_account() {
    let fixture = RemovalFixture::start().await;
    recreate_removed_account(&fixture).await;

    let response = fixture
        .post_address("/blocks/lift", &fixture.member.account.email)
        .await;

    response.expect_field_error("email");
}
