"""Development and test entry points for the server. A release does not contain them."""
