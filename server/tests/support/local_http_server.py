from http.server import ThreadingHTTPServer
from threading import Event, Thread


class LocalHttpServer(ThreadingHTTPServer):
    """Serves on a free loopback port inside a `with` block, and sets `stop_event` at its end."""

    def __init__(self, handler_class):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.stop_event = Event()

    def __enter__(self):
        Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        return self

    def __exit__(self, *exception_info):
        self.stop_event.set()
        self.shutdown()
        self.server_close()
