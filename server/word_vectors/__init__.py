"""The generator of the word-vector table. The server never imports it."""
