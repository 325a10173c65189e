"""Infrastructure that every domain uses: settings, database, HTTP, tasks, email and files."""
