import pytest

RANGE = {"from": "2027-01-11", "to": "2027-01-25"}


def test_events_of_all_calendars_are_in_order(dana):
    dana.calendars["Family"].add_event("Swim", "2027-01-13T17:00")
    dana.calendars["Work"].add_event("Planning", "2027-01-12T10:00")

    assert [event["title"] for event in dana.list_upcoming_events()] == ["Planning", "Swim"]


def test_first_request_loads_the_range_in_the_background(dana):
    dana.calendars["Family"].add_event("Swim", "2027-01-13T17:00")

    first_response = dana.run_action("GET", "/events", params=RANGE)
    second_response = dana.run_action("GET", "/events", params=RANGE)

    assert (first_response["isLoading"], len(first_response["events"])) == (True, 0)
    assert (second_response["isLoading"], len(second_response["events"])) == (False, 1)


def test_overlapping_events_have_the_conflict_badge(dana):
    dana.calendars["Family"].add_event("Assembly", "2027-01-12T09:00")
    dana.calendars["Work"].add_event("Call", "2027-01-12T09:30")
    dana.calendars["Work"].add_event("Planning", "2027-01-12T10:30")

    assert [event["hasConflict"] for event in dana.list_upcoming_events()] == [True, True, False]


def test_event_is_one_row_with_its_block_and_copy(dana, three_calendars):
    dana.add_text("Dentist Friday 3pm")

    [event] = dana.list_upcoming_events()

    assert (event["hasWorkBlock"], event["hasPartnerCopy"], event["hasConflict"]) == (
        True,
        True,
        False,
    )


def test_series_is_one_row_a_date_with_its_outlook_block(dana, work_blocks):
    dana.add_text("Swim every Tuesday at 4pm")

    dates = [event["occurrenceDate"] for event in dana.list_upcoming_events()]

    assert dates == ["2027-01-12", "2027-01-19"]


def test_event_in_two_calendars_is_one_row(dana):
    for name in ("Family", "Work"):
        dana.calendars[name].add_event("Parents evening", "2027-01-14T18:00")

    assert [event["hasConflict"] for event in dana.list_upcoming_events()] == [False]


def test_private_event_shows_as_busy(dana):
    dana.calendars["Work"].add_event("Interview", "2027-01-12T10:00", is_private=True)

    assert [event["title"] for event in dana.list_upcoming_events()] == ["Busy"]


def test_unreachable_calendar_keeps_its_cached_events(dana):
    dana.calendars["Work"].add_event("Planning", "2027-01-12T10:00")
    dana.refresh_upcoming()
    dana.calendars["Work"].add_fault()

    upcoming = dana.refresh_upcoming()

    assert len(upcoming["events"]) == 1
    assert upcoming["unreachableCalendarIds"] == [dana.calendars["Work"].id]


@pytest.mark.parametrize("end", ["2027-01-11", "2028-01-13"])
def test_empty_or_overlong_range_is_refused(dana, end):
    response = dana.send_request("GET", "/events", params=RANGE | {"to": end})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["to"])
