"""The resolve stage: stated fields become schedules, and each assumption is recorded."""
