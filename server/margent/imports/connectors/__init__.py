"""Each connector reads a service's API with the user's token and returns a ParsedImport."""
