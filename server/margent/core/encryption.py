"""Encryption at rest of third-party tokens, with a key derived from `Settings.secret_key`."""

from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from margent.core.settings import get_settings


def encrypt_secret(plaintext: str) -> str:
    return _create_cipher().encrypt(plaintext.encode()).decode()


def decrypt_secret(ciphertext: str) -> str:
    """Raises `cryptography.fernet.InvalidToken` if `secret_key` changed since the encryption."""
    return _create_cipher().decrypt(ciphertext).decode()


def _create_cipher() -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"margent third-party tokens")
    key = derivation.derive(get_settings().secret_key.get_secret_value().encode())
    return Fernet(urlsafe_b64encode(key))
