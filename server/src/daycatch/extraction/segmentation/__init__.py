"""The segment stage: tokens become logical lines, table cells and sentences."""
