"""Edits of a whole series that has moved or deleted occurrences."""

import pytest

from tests.support.parent import build_span

AN_HOUR_EARLIER = {"span": build_span("2027-01-12T16:00", "2027-01-12T17:00")}
OCCURRENCE_MOVE = {
    "occurrenceDate": "2027-01-19",
    "span": build_span("2027-01-20T18:00", "2027-01-20T19:00"),
}


@pytest.fixture
def series_path(dana, primary_calendar):
    return dana.add_event("Swim every Tuesday at 5pm until Jan 26")


@pytest.mark.parametrize("is_refreshed", [True, False])
def test_time_edit_keeps_an_occurrence_moved_in_the_calendar_app(
    dana, primary_calendar, series_path, list_secondary_starts, is_refreshed
):
    primary_calendar.move_only_event("2027-01-20T18:00", occurrence_date="2027-01-19")
    if is_refreshed:
        dana.refresh_upcoming()

    dana.run_action("PATCH", series_path, json=AN_HOUR_EARLIER)

    expected_starts = ["2027-01-12T16:00", "2027-01-20T18:00", "2027-01-26T16:00"]
    assert [primary_calendar.list_starts(), *list_secondary_starts()] == [expected_starts] * 3


def test_time_edit_does_not_restore_an_occurrence_deleted_in_the_calendar_app(
    dana, primary_calendar, series_path
):
    primary_calendar.delete_only_event("2027-01-19")

    dana.run_action("PATCH", series_path, json=AN_HOUR_EARLIER)

    assert primary_calendar.list_starts() == ["2027-01-12T16:00", "2027-01-26T16:00"]


def test_weekday_edit_closes_the_offer_for_a_former_date(dana, primary_calendar, series_path):
    primary_calendar.delete_only_event("2027-01-19")
    dana.refresh_upcoming()

    span = build_span("2027-01-13T17:00", "2027-01-13T18:00")
    dana.run_action("PATCH", series_path, json={"span": span})

    assert dana.refresh_upcoming()["removalOffers"] == []


def test_title_edit_renames_a_moved_occurrence(dana, primary_calendar, series_path):
    dana.run_action("PATCH", series_path, json=OCCURRENCE_MOVE)

    dana.run_action("PATCH", series_path, json={"title": "Diving"})

    assert primary_calendar.list_titles() == ["Diving", "Diving"]


def test_removing_the_rule_removes_a_moved_occurrence(dana, primary_calendar, series_path):
    dana.run_action("PATCH", series_path, json=OCCURRENCE_MOVE)

    dana.run_action("PATCH", series_path, json={"recurrence": None})

    assert primary_calendar.list_starts() == ["2027-01-12T17:00"]


def test_time_edit_does_not_restore_a_deleted_first_occurrence(dana, primary_calendar, series_path):
    dana.run_action("DELETE", series_path, params={"occurrenceDate": "2027-01-12"})

    dana.run_action("PATCH", series_path, json=AN_HOUR_EARLIER)

    assert primary_calendar.list_starts() == ["2027-01-19T16:00", "2027-01-26T16:00"]


def test_excluded_sunday_moves_to_the_next_day_with_its_series(dana):
    event_path = dana.add_event(
        "Swim every Sunday at 5pm until Feb 1", excludedDates=["2027-01-24"]
    )

    span = build_span("2027-01-18T17:00", "2027-01-18T18:00")
    dana.run_action("PATCH", event_path, json={"span": span})

    assert dana.calendars["Family"].list_starts() == ["2027-01-18T17:00", "2027-02-01T17:00"]
