"""The development entry point and its stand-ins. Production runs without this package."""
