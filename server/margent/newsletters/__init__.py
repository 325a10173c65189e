"""Receives email at each user's inbox address and turns it into items."""
