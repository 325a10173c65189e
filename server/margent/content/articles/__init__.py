"""Finds the article in a web page."""
