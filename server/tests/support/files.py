CALENDAR_FILE = b"""BEGIN:VCALENDAR
VERSION:2.0
BEGIN:VEVENT
UID:concert-1
SUMMARY:Spring concert
DTSTART:20270416T180000
END:VEVENT
END:VCALENDAR
"""


def list_payload_files(parent):
    directory = parent.server.runtime.settings.payload_directory / parent.id
    return [path for path in directory.rglob("*") if path.is_file()]
