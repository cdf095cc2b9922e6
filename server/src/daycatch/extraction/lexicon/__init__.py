"""Vocabulary as data. Every entry is lower case, with ASCII quotes and dashes."""
