"""Parses captions and merges them into paragraphs."""
