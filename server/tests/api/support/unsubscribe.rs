//! One-click unsubscribe, as a mail client does it (RFC 8058).

use super::{CapturedMail, PUBLIC_URL, TestApp};

impl CapturedMail {
    pub fn get_unsubscribe_path(&self) -> String {
        let header = self.find_header("List-Unsubscribe").unwrap();
        header
            .trim_matches(['<', '>'])
            .strip_prefix(PUBLIC_URL)
            .unwrap()
            .to_owned()
    }
}

impl TestApp {
    pub async fn unsubscribe_from(&self, mail: &CapturedMail) {
        let header = mail.find_header("List-Unsubscribe-Post").unwrap();
        assert_eq!(header, "List-Unsubscribe=One-Click");
        let fields = [("List-Unsubscribe", "One-Click")];
        self.build_anonymous_client()
            .post_form(&mail.get_unsubscribe_path(), &fields)
            .await
            .expect_status(200);
    }
}
