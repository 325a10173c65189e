"""Answers to questions, from the passages of one user's library."""
