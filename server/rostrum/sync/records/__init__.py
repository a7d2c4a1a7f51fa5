"""One schema per synced table. Push validates against it, and pull returns its fields."""
