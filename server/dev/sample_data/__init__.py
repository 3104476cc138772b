"""A seeded year of realistic records, ending today. Each module has one generator file."""
