"""Reading sessions, from which devices compute reading time."""
