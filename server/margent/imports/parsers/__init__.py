"""Each parser turns a SourceFile into a ParsedImport, without access to the database."""
