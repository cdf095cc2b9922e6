"""Groups mentions into candidates. Nothing here depends on letter case."""
