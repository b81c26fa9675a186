use std::time::Duration;

/// Reached only by a failing test, so it allows for a heavily loaded machine.
const TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

pub async fn await_with_timeout<T>(description: &str, future: impl Future<Output = T>) -> T {
    let result = tokio::time::timeout(TIMEOUT, future).await;
    result.unwrap_or_else(|_| panic!("timed out after {TIMEOUT:?} waiting for: {description}"))
}

pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let mut interval = tokio::time::interval(POLL_INTERVAL);
    let polling = async {
        while !condition().await {
            interval.tick().await;
        }
    };
    await_with_timeout(description, polling).await;
}
