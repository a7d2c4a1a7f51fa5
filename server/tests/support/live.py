from contextlib import contextmanager

LIVE_URL = "wss://testserver/live"


@contextmanager
def open_live_socket(user):
    with user.client.websocket_connect(LIVE_URL) as socket:
        socket.send_json({"type": "auth", "accessToken": user.access_token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket
