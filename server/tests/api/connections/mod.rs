mod scanning;
mod stored;
