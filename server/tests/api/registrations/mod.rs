mod changes;
mod creation;
