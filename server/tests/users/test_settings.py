import pytest


def test_change_keeps_the_other_settings(dana, work_blocks):
    user = dana.update_settings(genericTitle="  Out ")

    assert (user["genericTitle"], user["workCalendarId"]) == ("Out", dana.calendars["Work"].id)


def test_null_clears_the_work_calendar(dana, work_blocks):
    assert dana.update_settings(workCalendarId=None)["workCalendarId"] is None


def test_time_zone_applies_to_later_captures(dana):
    dana.update_settings(timeZone="Europe/London")

    assert dana.submit_capture("Dentist Friday 3pm")["drafts"][0]["start"] == "2027-01-15T15:00:00Z"


@pytest.mark.parametrize(
    "changes",
    [
        {"genericTitle": ""},
        {"genericTitle": "a" * 41},
        {"displayName": " "},
        {"timeZone": "Mars/Base"},
    ],
)
def test_invalid_setting_names_its_field(dana, changes):
    response = dana.send_request("PATCH", "/me", json=changes)

    assert (response.status_code, response.json()["fieldErrors"].keys()) == (422, changes.keys())


def test_time_zone_list_has_no_legacy_alias(dana):
    names = set(dana.fetch_json("GET", "/time-zones"))

    assert names & {"Australia/Sydney", "Australia/NSW"} == {"Australia/Sydney"}
