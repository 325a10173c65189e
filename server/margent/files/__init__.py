"""ePub, PDF and Markdown files."""
