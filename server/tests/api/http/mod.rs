mod configuration;
mod errors;
mod headers;
mod logging;
mod outages;
