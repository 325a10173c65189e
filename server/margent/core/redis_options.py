"""Options for every Redis client."""

# Requests call Redis but do not depend on it, so they must not wait long for an unresponsive one.
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 2}
