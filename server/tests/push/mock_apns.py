"""A local cleartext HTTP/2 server that logs the requests it receives."""

import json
from dataclasses import dataclass
from socketserver import BaseRequestHandler, ThreadingTCPServer

from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded


@dataclass
class ApnsRequest:
    headers: dict
    body: bytes = b""


class Http2Handler(BaseRequestHandler):
    def setup(self):
        self.connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        self.connection.initiate_connection()
        self.requests_by_stream_id = {}

    def handle(self):
        while data := self.request.recv(65536):
            for event in self.connection.receive_data(data):
                self.handle_event(event)
            self.request.sendall(self.connection.data_to_send())

    def handle_event(self, event):
        match event:
            case RequestReceived():
                self.requests_by_stream_id[event.stream_id] = ApnsRequest(dict(event.headers))
            case DataReceived():
                self.requests_by_stream_id[event.stream_id].body += event.data
            case StreamEnded():
                self.server.requests.append(self.requests_by_stream_id.pop(event.stream_id))
                self.connection.send_headers(event.stream_id, [(":status", self.server.status)])
                self.connection.send_data(event.stream_id, self.server.body, end_stream=True)


class MockApns(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), Http2Handler)
        self.url = f"http://127.0.0.1:{self.server_address[1]}"
        self.requests = []
        self.set_response(200)

    def set_response(self, status, **body):
        self.status = str(status)
        self.body = json.dumps(body).encode() if body else b""
