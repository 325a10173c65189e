"""A local stand-in for the part of Notion's API that exports use, with its documented limits."""
