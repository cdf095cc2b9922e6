import pytest

from tests.support.concurrency import run_concurrently
from tests.support.parent import Parent


@pytest.fixture
def code(dana):
    return dana.fetch_json("POST", "/partner/invite")["inviteCode"]


@pytest.fixture
def alex(server):
    return Parent(server, "Alex Reed")


def join_invite(parent, code):
    """Return the error code, or None."""
    return (
        parent.send_request("POST", "/partner/join", json={"inviteCode": code}).json().get("code")
    )


def get_link(parent):
    return parent.fetch_json("GET", "/partner")["link"]


def test_join_links_both_sides(dana, sam, code):
    join_invite(sam, code)

    assert (get_link(dana)["status"], get_link(dana)["partnerName"]) == ("active", "Sam Whitlock")
    assert (get_link(sam)["status"], get_link(sam)["partnerName"]) == ("active", "Dana Whitlock")


def test_inviter_is_told_who_joined(server, dana, sam, code):
    join_invite(sam, code)
    server.run_due_tasks()

    assert dana.list_push_titles() == ["Sam Whitlock linked up with you"]


def test_preview_names_the_inviter_without_linking(sam, code):
    preview = sam.fetch_json("POST", "/partner/invite/preview", json={"inviteCode": code})

    assert (preview["inviterName"], get_link(sam)) == ("Dana Whitlock", None)


@pytest.mark.parametrize(
    "template", [" {} {} ", "{}-{}", "Join me: https://daycatch.example/invite/{}{}"]
)
def test_code_is_accepted_as_people_type_or_paste_it(sam, code, template):
    assert join_invite(sam, template.format(code[:4].lower(), code[4:])) is None


def test_invite_expires_after_seven_days(server, sam, code):
    server.advance_clock(days=7)

    assert (join_invite(sam, code), get_link(sam)) == ("invite_expired", None)


def test_own_code_is_refused(dana, code):
    assert join_invite(dana, code) == "invite_own"


def test_code_stays_used_after_an_unlink(sam, code):
    join_invite(sam, code)
    sam.run_action("DELETE", "/partner")

    assert join_invite(sam, code) == "invite_used"


def test_linked_user_cannot_join(sam, alex, code):
    alex.link_partner(sam)

    assert join_invite(sam, code) == "already_linked"


def test_code_of_someone_who_has_linked_since_is_refused(dana, sam, alex, code):
    alex.link_partner(dana)

    assert join_invite(sam, code) == "inviter_linked"


def test_only_one_of_two_simultaneous_joins_succeeds(sam, alex, code):
    results = run_concurrently(lambda: join_invite(sam, code), lambda: join_invite(alex, code))

    assert set(results) == {None, "invite_used"}


def test_eleventh_attempt_in_an_hour_is_refused(sam, code):
    for _ in range(10):
        join_invite(sam, "00000000")

    assert join_invite(sam, code) == "rate_limited"
