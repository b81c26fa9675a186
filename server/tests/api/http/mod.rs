mod access;
mod configuration;
mod errors;
mod extreme_values;
mod headers;
mod outages;
mod scenario;
