use std::{
    net::SocketAddr,
    sync::{
        Arc,
        atomic::{AtomicUsize, Ordering},
    },
};

use tokio::{
    net::{TcpListener, TcpStream},
    sync::watch,
};

use crate::support::wait_until;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum ProxyMode {
    Forward,
    /// Closes open connections, and each new one at once.
    Close,
    /// Accepts connections and forwards nothing until the mode changes.
    Stall,
}

/// A TCP proxy on a loopback port that simulates an outage of the service behind it.
pub struct Proxy {
    pub address: SocketAddr,
    mode: watch::Sender<ProxyMode>,
    connection_count: Arc<AtomicUsize>,
}

impl Proxy {
    pub async fn start(upstream: String, initial_mode: ProxyMode) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let (mode, mode_receiver) = watch::channel(initial_mode);
        let proxy = Self {
            address: listener.local_addr().unwrap(),
            mode,
            connection_count: Arc::default(),
        };
        let connection_count = proxy.connection_count.clone();
        tokio::spawn(async move {
            while let Ok((connection, _)) = listener.accept().await {
                connection_count.fetch_add(1, Ordering::Relaxed);
                tokio::spawn(forward_connection(
                    connection,
                    upstream.clone(),
                    mode_receiver.clone(),
                ));
            }
        });
        proxy
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }

    /// Waits until the proxy has accepted its first connection.
    pub async fn wait_for_connection(&self) {
        wait_until("the proxy accepts a connection", async || {
            self.connection_count.load(Ordering::Relaxed) > 0
        })
        .await;
    }
}

async fn forward_connection(
    mut client: TcpStream,
    upstream: String,
    mut mode: watch::Receiver<ProxyMode>,
) -> anyhow::Result<()> {
    if *mode.wait_for(|mode| *mode != ProxyMode::Stall).await? == ProxyMode::Close {
        return Ok(());
    }
    let mut server = TcpStream::connect(upstream).await?;
    client.set_nodelay(true)?;
    server.set_nodelay(true)?;
    tokio::select! {
        _ = tokio::io::copy_bidirectional(&mut client, &mut server) => {}
        _ = mode.wait_for(|mode| *mode == ProxyMode::Close) => {}
    }
    Ok(())
}
