"""Removes the headers, timestamps and speaker names around the content of a message."""
