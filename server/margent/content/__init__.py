"""Turns links and captured pages into the sanitized content that the reader shows."""
