import gc
import os

wsgi_app = "wsgi:app"
workers = int(os.environ.get("WEB_CONCURRENCY", "4"))

# A question occupies a thread, but no CPU or database connection, while it waits for OpenAI.
worker_class = "gthread"
threads = 128

# Each worker starts its own event loop thread for OpenAI, and threads do not survive a fork.
preload_app = False

# Exceeds the model deadline, so a restart lets questions in flight finish.
graceful_timeout = 30

# A persistent connection stays with one worker however busy it is. A new one goes to a free worker.
keepalive = 0

control_socket_disable = True

# Omits the client address, the query string and all headers.
accesslog = "-"
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(M)sms"


def post_worker_init(worker: object) -> None:
    # Excludes the imported modules from garbage collection, which pauses all threads of a worker.
    gc.freeze()
