import pytest

from daycatch.conflicts.titles import are_titles_similar
from tests.support.parent import build_span


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Swim", "Swim practice"),
        ("Mia’s dentist", "Dentist appointment for Mia"),
        ("PARENTS' EVENING", "Parents evening"),
        ("Café morning", "Cafe morning"),
        ("School pick-up", "School pickup"),
    ],
)
def test_titles_of_one_event_are_similar(first, second):
    assert are_titles_similar(first, second)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Mia swim", "Theo swim"),
        ("Daniel swim", "Daniela swim"),
        ("Year 3 assembly", "Year 4 assembly"),
        ("Group A swim", "Group B swim"),
        ("School", "No school"),
        ("Book fair", "Book fair sign-up"),
        ("🎂", "🏊"),
    ],
)
def test_titles_of_different_events_are_not_similar(first, second):
    assert not are_titles_similar(first, second)


def test_duplicate_starts_unchecked_and_is_no_conflict(dana):
    dana.calendars["Family"].add_event("Dentist appointment", "2027-01-15T15:00")

    [draft] = dana.submit_capture("Dentist Friday 3pm")["drafts"]

    assert draft["duplicate"]["calendar"]["name"] == "Family"
    assert (draft["selected"], draft["conflictIds"]) == (False, [])


def test_duplicate_of_a_partners_event_names_the_partner(dana, sam, partner_link):
    sam.add_text("Dentist Friday 3pm")

    [draft] = dana.submit_capture("Dentist Friday 3pm")["drafts"]

    assert draft["duplicate"]["partnerName"] == "Sam"


def test_partners_unshared_event_is_not_revealed(dana, sam, partner_link):
    sam.add_text("Dentist Friday 3pm", shareWithPartner=False)

    assert dana.submit_capture("Dentist Friday 3pm")["drafts"][0]["duplicate"] is None


def test_duplicate_can_be_checked_and_added(dana):
    dana.add_text("Dentist Friday 3pm")

    dana.add_text("Dentist Friday 3pm", selected=True)

    assert dana.calendars["Family"].list_titles() == ["Dentist", "Dentist"]


def test_series_with_a_deleted_date_is_still_a_duplicate(dana):
    text = "Swim every Tuesday at 5pm until March 2"
    dana.run_action("DELETE", dana.add_event(text), params={"occurrenceDate": "2027-01-19"})

    assert dana.submit_capture(text)["drafts"][0]["duplicate"] is not None


@pytest.mark.parametrize(
    "existing", ["Swim Tuesday at 5pm", "Swim every Tuesday at 5pm until May 4"]
)
def test_series_with_new_dates_is_no_duplicate(dana, existing):
    dana.add_text(existing)

    [draft] = dana.submit_capture("Swim every Tuesday at 5pm until June 1")["drafts"]

    assert draft["duplicate"] is None


def test_event_of_several_days_is_no_duplicate_of_its_first_day(dana):
    dana.calendars["Family"].add_event("Book fair", "2027-01-18")

    assert dana.submit_capture("Book fair January 18-22")["duplicateCount"] == 0


def test_day_within_an_event_of_several_days_is_a_duplicate(dana):
    dana.calendars["Family"].add_event(
        "Book fair", "2027-01-18", end="2027-01-23", availability="free"
    )

    assert dana.submit_capture("Book fair January 20")["duplicateCount"] == 1


def test_event_that_was_moved_is_not_added_unseen_at_its_former_time(dana):
    capture = dana.share_text("Dentist Friday 3pm")
    span = build_span("2027-01-16T09:00", "2027-01-16T10:00")
    dana.run_action(
        "PATCH", f"/events/{capture['drafts'][0]['managedEventId']}", json={"span": span}
    )

    assert dana.share_text("Dentist Friday 3pm")["status"] == "review"


def test_event_that_was_deleted_is_not_added_unseen_again(dana):
    dana.share_text("Dentist Friday 3pm")
    dana.calendars["Family"].delete_only_event()
    dana.refresh_upcoming()

    assert dana.share_text("Dentist Friday 3pm")["status"] == "review"
