"""The parse stage: rules that merge tokens into date, time and recurrence nodes."""
