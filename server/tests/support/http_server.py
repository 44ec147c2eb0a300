import json
import socket
from threading import Thread

from werkzeug import Request, Response
from werkzeug.serving import make_server


class LocalHttpServer:
    """A context manager that serves `handle_request` on a free loopback port."""

    def __init__(self):
        app = Request.application(self.handle_request)
        self._server = make_server("127.0.0.1", 0, app, threaded=True)
        self._thread = Thread(target=self._server.serve_forever, args=[0.01], daemon=True)
        self.url = f"http://127.0.0.1:{self._server.server_port}"

    def __enter__(self):
        self._thread.start()
        return self

    def __exit__(self, *exception_info):
        self.stop_server()

    def stop_server(self):
        self._server.shutdown()
        self._thread.join()

    def handle_request(self, request):
        raise NotImplementedError


def build_json_response(body, status=200):
    return Response(json.dumps(body), status, content_type="application/json")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
