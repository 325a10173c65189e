"""Review cards and their log. Devices compute schedules; the server stores them."""
