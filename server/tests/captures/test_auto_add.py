NEWSLETTER = """Subject: Oakfield newsletter

- Book fair: Friday, January 15, 3pm
- Science night: Tuesday, January 19, 6pm
- Winter concert: Thursday, January 21, 7pm
"""


def test_clear_share_is_added_and_pushed(dana):
    capture = dana.share_text(NEWSLETTER)

    assert capture["status"] == "added"
    assert len(dana.calendars["Family"].list_events()) == 3
    [push] = dana.list_pushes()
    assert (push["title"], push["data"]) == ("3 events added", {"captureId": capture["id"]})


def test_typed_text_is_never_added_unseen(dana):
    assert dana.submit_capture(NEWSLETTER)["status"] == "review"
    assert dana.list_pushes() == []


def test_one_conflict_sends_the_whole_share_to_review(dana):
    dana.calendars["Work"].add_event("Budget review", "2027-01-15T15:00")

    dana.share_text(NEWSLETTER)

    assert dana.calendars["Family"].list_events() == []
    assert dana.list_push_titles() == ["3 events need a look"]


def test_ambiguous_time_sends_the_share_to_review(dana):
    dana.share_text("Running club Thursday at 7")

    assert dana.list_push_titles() == ["1 event needs a look"]


def test_setting_turns_auto_add_off(dana):
    dana.update_settings(autoAddShared=False)

    assert dana.share_text(NEWSLETTER)["status"] == "review"


def test_unreachable_outlook_sends_the_share_to_review_and_is_named(dana):
    dana.calendars["Work"].add_fault()

    capture = dana.share_text(NEWSLETTER)

    checks = capture["drafts"][0]["check"]["calendars"]
    assert capture["status"] == "review"
    assert [item["calendar"]["name"] for item in checks if item["status"] == "unverified"] == [
        "Work"
    ]


def test_share_cut_at_the_draft_limit_goes_to_review(dana):
    text = "\n".join(f"Reading group March {day} at 4pm" for day in range(1, 29))

    capture = dana.share_text(text)

    assert (capture["status"], capture["draftCount"], capture["droppedCount"]) == ("review", 25, 3)


def test_no_push_says_added_when_the_calendar_refuses(dana):
    dana.calendars["Family"].add_fault(method="POST", status=400, count=1)

    dana.share_text(NEWSLETTER)

    assert dana.list_push_titles() == ["1 event needs a look"]


def test_same_newsletter_adds_nothing_the_second_time_and_says_so(dana):
    for _ in range(2):
        dana.share_text(NEWSLETTER)

    assert len(dana.calendars["Family"].list_events()) == 3
    assert dana.list_push_titles() == ["3 events added", "Nothing new to add"]


def test_next_newsletter_adds_only_what_is_new(dana):
    dana.share_text(NEWSLETTER)

    dana.share_text(f"{NEWSLETTER}- Bake sale: Friday, January 29, 3pm")

    assert len(dana.calendars["Family"].list_events()) == 4
    assert dana.list_push_titles()[-1] == "1 event added"


def test_share_is_not_added_unseen_to_a_work_account_that_is_only_the_fallback(dana):
    dana.run_action("DELETE", f"/accounts/{dana.calendars['Family'].account_id}")

    assert dana.share_text("Therapy Friday 3pm")["status"] == "review"


def test_share_is_added_to_a_work_account_that_is_the_chosen_default(dana):
    dana.update_settings(defaultCalendarId=dana.calendars["Work"].id)

    assert dana.share_text("Dentist Friday 3pm")["status"] == "added"


def test_push_for_one_event_gives_its_time(dana):
    dana.share_text("Dentist Friday 3:30pm")

    assert dana.list_pushes()[0]["body"] == "Dentist, Fri, Jan 15 at 3:30 PM"
