mod configuration;
mod errors;
mod headers;
mod outages;
