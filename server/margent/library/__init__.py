"""Items, highlights and tags."""
