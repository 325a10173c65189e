"""The keys and constants of the stand-ins for Apple and Google."""

from cryptography.hazmat.primitives.asymmetric import ec, rsa

PROVIDER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
APPLE_DEVELOPER_KEY = ec.generate_private_key(ec.SECP256R1())
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
NONCE = "nonce-of-this-sign-in"
