"""Splits sentences into mentions, and gives each date and time its role."""
