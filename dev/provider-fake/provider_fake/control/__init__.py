"""The API through which tests and benchmarks arrange and inspect the fake."""
