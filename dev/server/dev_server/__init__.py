"""Runs the server with stand-ins, for development, end-to-end tests and benchmarks."""
