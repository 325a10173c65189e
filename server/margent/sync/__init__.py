"""Synchronization between the server and each user's devices; see docs/architecture.md."""
