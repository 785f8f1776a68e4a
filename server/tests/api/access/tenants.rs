use super::samples::build_samples;
use crate::support::TestApp;

#[tokio::test]
async fn resource_of_another_organization_is_not_found() {
    let app = TestApp::start().await;
    let scenario = app.create_scenario().await;
    let samples = build_samples(&app, &scenario).await;
    let outsider = app.create_organization().await.hr;

    let mut mismatches = Vec::new();
    for sample in samples.iter().filter(|sample| sample.names_resource) {
        let outsider_status = sample.send(&outsider).await.status;
        // The owner's request shows that the 404 is not due to a defect in the sample.
        let owner_status = sample.send(&scenario.organization.hr).await.status;
        if outsider_status != 404 || !matches!(owner_status, 200..300 | 409) {
            mismatches.push(format!(
                "{}: outsider {outsider_status}, owner {owner_status}",
                sample.operation.id
            ));
        }
    }

    assert_eq!(mismatches, [] as [&str; 0]);
}

#[tokio::test]
async fn no_response_holds_data_of_another_organization() {
    let app = TestApp::start().await;
    let scenario = app.create_scenario().await;
    let samples = build_samples(&app, &scenario).await;
    let outsider = app.create_organization().await.hr;
    let ids = [
        scenario.organization.id,
        scenario.organization.team_id,
        scenario.employee.id,
        scenario.challenge_id,
        scenario.final_challenge_id,
    ];

    for sample in &samples {
        let body = sample.send(&outsider).await.get_text();

        for text in ids
            .iter()
            .map(ToString::to_string)
            .chain([scenario.employee.alias.clone()])
        {
            assert!(
                !body.contains(&text),
                "{} returned {text}: {body}",
                sample.operation.id
            );
        }
    }
}
