"""Podcast episodes, from a feed, an Apple Podcasts link or an episode's page."""
