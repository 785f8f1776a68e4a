use reqwest::{Method, Response};
use serde_json::Value;

use super::Client;

/// An open `GET /events` response.
pub struct EventStream {
    response: Response,
    buffer: String,
}

impl EventStream {
    /// Opens a stream and consumes its initial `resync` event.
    pub async fn open(client: &Client) -> Self {
        let response = client
            .build_request(Method::GET, "/events")
            .send()
            .await
            .unwrap();
        assert_eq!(response.status(), 200);
        let mut stream = Self {
            response,
            buffer: String::new(),
        };
        stream.wait_for_event("resync").await;
        stream
    }

    /// Returns the next event, or `None` once the stream has ended.
    async fn read_event(&mut self) -> Option<Value> {
        loop {
            while let Some(length) = self.buffer.find("\n\n") {
                let message: String = self.buffer.drain(..length + 2).collect();
                // A ping starts with an `event` field instead.
                if let Some(data) = message.strip_prefix("data: ") {
                    return Some(serde_json::from_str(data).unwrap());
                }
            }
            let chunk = match self.response.chunk().await {
                Err(error) if error.is_timeout() => panic!("timed out waiting for an event"),
                result => result.ok()??,
            };
            self.buffer.push_str(str::from_utf8(&chunk).unwrap());
        }
    }

    /// Returns the remaining events once the stream has ended.
    pub async fn read_remaining_events(&mut self) -> Vec<Value> {
        let mut events = Vec::new();
        while let Some(event) = self.read_event().await {
            events.push(event);
        }
        events
    }

    /// Returns the types of the remaining events, other than `resync`, once the stream has ended.
    pub async fn read_remaining_event_types(&mut self) -> Vec<Value> {
        self.read_remaining_events()
            .await
            .into_iter()
            .map(|mut event| event["type"].take())
            .filter(|event_type| event_type != "resync")
            .collect()
    }

    /// Skips events until one has `event_type`.
    pub async fn wait_for_event(&mut self, event_type: &str) -> Value {
        while let Some(event) = self.read_event().await {
            if event["type"] == event_type {
                return event;
            }
        }
        panic!("the stream ended before an event of type {event_type}");
    }
}
