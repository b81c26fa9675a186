//! Pages for organisers, under `/admin`.
