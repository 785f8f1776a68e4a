use std::{
    net::SocketAddr,
    sync::{Arc, Mutex},
};

use mail_parser::MessageParser;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

#[derive(Clone, Debug)]
pub struct CapturedMail {
    pub to: String,
    pub subject: String,
    pub text: String,
    pub html: String,
    raw: String,
}

impl CapturedMail {
    fn parse(raw: &str) -> Self {
        let message = MessageParser::new().parse(raw).unwrap();
        Self {
            to: message
                .to()
                .unwrap()
                .first()
                .unwrap()
                .address()
                .unwrap()
                .into(),
            subject: message.subject().unwrap().into(),
            text: message.body_text(0).unwrap().into(),
            html: message.body_html(0).unwrap().into(),
            raw: raw.to_owned(),
        }
    }

    pub fn find_header(&self, name: &str) -> Option<String> {
        let message = MessageParser::new().parse(&self.raw).unwrap();
        message
            .header_raw(name)
            .map(|value| value.trim().to_owned())
    }

    /// Returns the path of the first link to the server.
    pub fn get_link_path(&self) -> &str {
        let mut words = self.text.split_whitespace();
        words
            .find_map(|word| word.strip_prefix(super::PUBLIC_URL))
            .expect("the mail has no link")
    }

    /// Returns the six-digit code.
    pub fn get_code(&self) -> &str {
        let mut lines = self.text.lines();
        lines
            .find(|line| line.len() == 6 && line.bytes().all(|byte| byte.is_ascii_digit()))
            .expect("the mail has no code")
    }
}

/// An SMTP server on a loopback port that captures every message.
#[derive(Clone)]
pub struct SmtpServer {
    pub address: SocketAddr,
    mails: Arc<Mutex<Vec<CapturedMail>>>,
    recipient_refusal: Arc<Mutex<Option<&'static str>>>,
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Self {
            address: listener.local_addr().unwrap(),
            mails: Arc::default(),
            recipient_refusal: Arc::default(),
        };
        let acceptor = server.clone();
        tokio::spawn(async move {
            while let Ok((connection, _)) = listener.accept().await {
                tokio::spawn(acceptor.clone().serve_connection(connection));
            }
        });
        server
    }

    /// Returns the messages received since the previous call.
    pub fn take_mails(&self) -> Vec<CapturedMail> {
        std::mem::take(&mut self.mails.lock().unwrap())
    }

    /// Answers `RCPT` with `reply`, or accepts recipients again with `None`.
    pub fn set_recipient_refusal(&self, reply: Option<&'static str>) {
        *self.recipient_refusal.lock().unwrap() = reply;
    }

    async fn serve_connection(self, connection: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = connection.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            let reply = match command.split(' ').next() {
                Some("RCPT") => self.recipient_refusal.lock().unwrap().unwrap_or("250 ok"),
                Some("DATA") => {
                    writer.write_all(b"354 continue\r\n").await?;
                    let mut raw = String::new();
                    loop {
                        let line = lines
                            .next_line()
                            .await?
                            .ok_or(std::io::ErrorKind::UnexpectedEof)?;
                        if line == "." {
                            break;
                        }
                        raw.extend([line.strip_prefix('.').unwrap_or(&line), "\r\n"]);
                    }
                    self.mails.lock().unwrap().push(CapturedMail::parse(&raw));
                    "250 ok"
                }
                Some("QUIT") => "221 closing",
                _ => "250 ok",
            };
            writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
        }
        Ok(())
    }
}
