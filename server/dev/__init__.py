"""Entry points, fakes and sample data for development. Production works without this package."""
