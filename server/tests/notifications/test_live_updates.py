from contextlib import contextmanager

import pytest


@contextmanager
def open_live_updates(parent):
    with parent.server.client.websocket_connect("/live") as websocket:
        websocket.send_json({"token": parent.token})
        assert websocket.receive_json()["topic"] == "ready"
        yield websocket


def receive_capture_id(websocket):
    while not (capture_id := websocket.receive_json()["captureId"]):
        pass
    return capture_id


def receive_close_code(websocket):
    while (message := websocket.receive())["type"] != "websocket.close":
        pass
    return message["code"]


def test_user_hears_of_own_captures_and_not_the_partners(dana, sam, partner_link):
    with open_live_updates(dana) as websocket:
        sam.add_text("Haircut Saturday 10am")
        capture = dana.submit_capture("Dentist Friday 3pm")

        assert receive_capture_id(websocket) == capture["id"]


@pytest.mark.parametrize("first_message", ['{"token": "forged"}', "{}", "not JSON"])
def test_connection_without_a_valid_token_is_closed(server, first_message):
    with server.client.websocket_connect("/live") as websocket:
        websocket.send_text(first_message)

        assert websocket.receive()["code"] == 4401


def test_revoked_token_is_refused(server, dana):
    dana.run_action("DELETE", "/auth/session")

    with server.client.websocket_connect("/live") as websocket:
        websocket.send_json({"token": dana.token})

        assert websocket.receive()["code"] == 4401


def test_sign_out_closes_an_open_connection(dana):
    with open_live_updates(dana) as websocket:
        dana.run_action("DELETE", "/auth/session")

        assert receive_close_code(websocket) == 4401
