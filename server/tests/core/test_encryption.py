import pytest
from cryptography.fernet import InvalidToken
from pydantic import SecretStr

from margent.core.encryption import decrypt_secret, encrypt_secret


def test_decrypt_secret_reverses_encrypt_secret(app):
    assert decrypt_secret(encrypt_secret("tökén")) == "tökén"


def test_another_secret_key_cannot_decrypt(settings):
    ciphertext = encrypt_secret("token")
    settings.secret_key = SecretStr("x" * 32)

    with pytest.raises(InvalidToken):
        decrypt_secret(ciphertext)
