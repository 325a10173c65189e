"""YouTube videos, through its undocumented player API and watch page."""
