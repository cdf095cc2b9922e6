def set_token_state(parent, state):
    body = {"token": parent.push_token, "state": state}
    parent.server.fakes_client.put("/push/token-state", json=body).raise_for_status()


def test_failed_push_changes_no_capture(dana):
    set_token_state(dana, "rejected")

    assert dana.share_text("Dentist Friday 3pm")["status"] == "added"


def test_push_is_sent_once_after_an_outage(server, dana):
    set_token_state(dana, "unavailable")
    dana.share_text("Dentist Friday 3pm")
    set_token_state(dana, "active")

    for _ in range(2):
        server.advance_clock(seconds=61)
        server.republish_overdue_work()

    assert dana.list_push_titles() == ["1 event added"]


def test_unregistered_token_is_removed(dana):
    set_token_state(dana, "unregistered")
    dana.share_text("Dentist Friday 3pm")
    set_token_state(dana, "active")

    dana.share_text("Haircut Saturday 10am")

    assert dana.list_pushes() == []


def test_sign_out_drops_the_token(dana):
    dana.upload_capture("Dentist Friday 3pm", source="share_text")

    dana.run_action("DELETE", "/auth/session")

    assert dana.list_pushes() == []


def test_token_belongs_to_the_last_user_who_registered_it(dana, sam):
    sam.run_action("PUT", "/push-device", json={"service": "apns", "token": dana.push_token})

    dana.share_text("Dentist Friday 3pm")

    assert dana.list_pushes() == []


def test_setting_turns_pushes_off(dana):
    dana.update_settings(notificationsEnabled=False)

    dana.share_text("Dentist Friday 3pm")

    assert dana.list_pushes() == []
