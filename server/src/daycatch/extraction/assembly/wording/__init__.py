"""Reads the title, location and notes from the words of one clause."""
