"""The assemble stage: parsed lines become event candidates that hold only stated fields."""
