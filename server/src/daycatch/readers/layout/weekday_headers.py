"""Finds runs of consecutive weekday names, such as the header of a month grid."""

from dataclasses import replace

from daycatch.readers.layout.lines import Band, Line, replace_score, replace_text

WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
SUNDAY_FIRST_NAMES = (WEEKDAY_NAMES[-1], *WEEKDAY_NAMES[:-1])
HEADER_SEQUENCES = (SUNDAY_FIRST_NAMES, WEEKDAY_NAMES, WEEKDAY_NAMES[:6], WEEKDAY_NAMES[:5])


def find_weekday_header(band: Band) -> list[Line]:
    """Return the first run of weekdays in `band` as lines with their full names, or []."""
    words = [replace(line, words=(word,)) for line in band for word in line.words]
    for start in range(len(words)):
        for names in HEADER_SEQUENCES:
            run = words[start : start + len(names)]
            if len(run) == len(names) and _is_match(run, names):
                return [
                    replace_score(replace_text(word, name), 1)
                    for word, name in zip(run, names, strict=True)
                ]
    return []


def _is_match(words: list[Line], names: tuple[str, ...]) -> bool:
    """Accept any abbreviation, and one misread name between the first and the last."""
    matches = [
        name.lower().startswith(word.text.lower()[:2])
        for word, name in zip(words, names, strict=True)
    ]
    return matches[0] and matches[-1] and matches.count(False) <= 1
