"""Keeps an event's fields within what the server stores."""

from dataclasses import replace

from daycatch.core import limits
from daycatch.extraction.document import compose_accents
from daycatch.extraction.result import FALLBACK_TITLE, ExtractedEvent


def apply_field_limits(event: ExtractedEvent) -> ExtractedEvent:
    reminders = [
        minutes
        for minutes in dict.fromkeys(event.reminder_minutes)
        if 0 <= minutes <= limits.MAX_REMINDER_MINUTES
    ]
    return replace(
        event,
        title=truncate_text(event.title, limits.MAX_TITLE_LENGTH) or FALLBACK_TITLE,
        location=truncate_text(event.location, limits.MAX_LOCATION_LENGTH),
        notes=truncate_text(event.notes, limits.MAX_NOTES_LENGTH),
        reminder_minutes=tuple(reminders[: limits.MAX_REMINDER_COUNT]),
    )


def truncate_text(text: str | None, max_length: int) -> str | None:
    """Return None for a blank `text`."""
    return compose_accents(text or "").strip()[:max_length].rstrip() or None
