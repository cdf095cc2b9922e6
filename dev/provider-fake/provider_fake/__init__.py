"""An in-memory stand-in for the OAuth and calendar APIs of Google and Microsoft."""
