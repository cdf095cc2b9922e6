"""Completes the title, location and notes of a candidate from the text around it."""
