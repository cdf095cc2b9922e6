"""The score stage: confidence and deduplication."""
