use super::Roster;

/// Returns each invitee as `address` or `address: team`.
fn list_invitees(text: &str) -> Vec<String> {
    let roster = Roster::parse(text).unwrap();
    assert!(roster.errors.is_empty(), "{text:?}: {:?}", roster.errors);
    roster
        .invitees
        .iter()
        .map(|invitee| match &invitee.team {
            Some(team) => format!("{}: {}", invitee.address.as_str(), team.text),
            None => invitee.address.as_str().to_owned(),
        })
        .collect()
}

#[track_caller]
fn get_only_error(text: &str) -> (usize, String) {
    let mut errors = Roster::parse(text).unwrap().errors;
    assert_eq!(errors.len(), 1, "{errors:?}");
    let error = errors.remove(0);
    (error.row, error.message)
}

#[test]
fn files_as_spreadsheets_save_them_match_the_clean_file() {
    let files = [
        "email,team\na@x.example,Sales\nb@x.example,Café\n",
        "\u{FEFF}email,team\r\na@x.example,Sales\r\nb@x.example,Café\r\n",
        "email,team\ra@x.example,Sales\rb@x.example,Cafe\u{301}",
        "E-Mail;TEAM\na@x.example;Sales\nb@x.example;Café",
        "sep=;\nemail;team\na@x.example;Sales\nb@x.example;Café",
        "Email Address\tDepartment\na@x.example\tSales\nb@x.example\tCafé",
        "Staff list, March 2027\n,\n\nemail,team\n\na@x.example,Sales\n,\nb@x.example,Café\n\n",
        "Exported by hr@x.example\nemail,team\na@x.example,Sales\nb@x.example,Café",
        "\"email\",\"team\"\n\"a@x.example\",\"Sales\"\n\"b@x.example\",\"Café\"",
        " email , team \n A@X.example , Sales \n b@x.example\u{A0}, Café",
        "Team,Name,Work email,,\nSales,\"Doe, A\",a@x.example,,\nCafé,B,b@x.example,,",
        "email,team\nA Doe <a@x.example>,Sales\n\"Roe, B <b@x.example>\",Café",
        "email,team\na@x.example,Sales\nemail,team\nb@x.example,Café",
        "email,team,department\na@x.example,Sales,Retail\nb@x.example,Café,Retail",
        "a@x.example,Sales\nb@x.example,Café",
        "Staff list\n\na@x.example;Sales\nb@x.example;Café",
    ];
    for file in files {
        assert_eq!(
            list_invitees(file),
            ["a@x.example: Sales", "b@x.example: Café"],
            "{file:?}"
        );
    }
}

#[test]
fn pasted_lists_match_one_address_per_line() {
    let lists = [
        "a@x.example\nb@x.example\nc@x.example",
        "a@x.example, b@x.example, c@x.example",
        "a@x.example,\nb@x.example,\nc@x.example",
        "a@x.example;b@x.example;\nc@x.example;",
        "a@x.example b@x.example, c@x.example",
        "Doe, A <a@x.example>; Roe, B <b@x.example>; Poe, C <c@x.example>",
        "\"Doe, A\" <a@x.example>, b@x.example, \"Poe, C\" <c@x.example>",
        "Doe, A <a@x.example>\nRoe, B <b@x.example>\n<c@x.example>",
        "'a@x.example' <a@x.example>\nmailto:b@x.example\n'c@x.example'",
        "Email\na@x.example, b@x.example\nc@x.example",
    ];
    for list in lists {
        assert_eq!(
            list_invitees(list),
            ["a@x.example", "b@x.example", "c@x.example"],
            "{list:?}"
        );
    }
}

#[test]
fn comma_in_a_semicolon_file_stays_in_the_team_name() {
    assert_eq!(
        list_invitees("a@x.example;Sales, North"),
        ["a@x.example: Sales, North"]
    );
}

#[test]
fn apostrophe_stays_in_an_address() {
    assert_eq!(list_invitees("o'neil@x.example"), ["o'neil@x.example"]);
}

#[test]
fn error_has_the_row_number_that_a_spreadsheet_shows() {
    let text = "\r\nemail,notes\r\n\r\n\r\na@x.example,\"two\r\nlines\"\r\nb.x.example,";
    assert_eq!(
        get_only_error(text),
        (6, "“b.x.example” isn’t an e-mail address.".into())
    );
}

#[test]
fn mistyped_first_address_is_not_taken_for_a_title() {
    assert_eq!(get_only_error("a.x.example\nb@x.example").0, 1);
}

#[test]
fn one_bad_address_keeps_the_rest_of_its_row() {
    let roster = Roster::parse("a@x.example, b@x, c@x.example").unwrap();
    assert_eq!((roster.invitees.len(), roster.errors.len()), (2, 1));
}

#[test]
fn ambiguous_columns_ask_for_headings() {
    for text in ["A Doe,a@x.example", "a@x.example,A Doe,Sales"] {
        assert!(get_only_error(text).1.contains("headings"), "{text}");
    }
}

#[test]
fn unquoted_comma_in_a_team_name_is_an_error() {
    assert!(
        get_only_error("email,team\na@x.example,Sales, North")
            .1
            .contains("more columns")
    );
}

#[test]
fn address_in_two_teams_names_the_first_row() {
    let (row, message) = get_only_error("a@x.example,Sales\na@x.example,Legal");
    assert_eq!(row, 2);
    assert!(message.contains("row 1"), "{message}");
}

#[test]
fn team_in_another_encoding_names_the_cause() {
    assert!(
        get_only_error("a@x.example,Caf\u{FFFD}")
            .1
            .contains("CSV UTF-8")
    );
}

#[test]
fn two_address_columns_are_refused() {
    let message = Roster::parse("Email,Work email\na@x.example,b@x.example").unwrap_err();
    assert!(message.contains("“Email” and “Work email”"), "{message}");
}

#[test]
fn unclosed_quotation_mark_is_refused() {
    let message = Roster::parse("email,team\na@x.example,\"Sales\nb@x.example,Legal").unwrap_err();
    assert!(
        message.starts_with("Row 2 has a quotation mark"),
        "{message}"
    );
}

#[test]
fn text_without_rows_is_refused() {
    for text in ["", " \n\n", "email,team\n"] {
        assert!(
            Roster::parse(text)
                .unwrap_err()
                .contains("no e-mail addresses"),
            "{text:?}"
        );
    }
}
