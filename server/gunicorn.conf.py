"""gunicorn defaults. WEB_CONCURRENCY sets the number of processes."""

worker_class = "gthread"
# Each open Socket.IO connection holds one thread.
threads = 300
# Longer than the idle timeout of common clients and proxies, so that none of them sends a request
# on a connection that the server is closing.
keepalive = 75
graceful_timeout = 5
# Every instance of one user would otherwise bind the same socket in the home directory.
control_socket_disable = True
