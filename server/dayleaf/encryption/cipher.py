import base64
import os

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

KEY_BYTES = 32
NONCE_BYTES = 12


class DecryptionError(Exception):
    """The key or the context differs from the one used to encrypt, or the bytes were altered."""


class Cipher:
    """AES-256-GCM with a random nonce, which is prefixed to the ciphertext.

    `context` identifies where a value is stored. It is authenticated, so a ciphertext that is
    copied to another row does not decrypt.
    """

    def __init__(self, key: bytes) -> None:
        self._aead = AESGCM(key)

    def encrypt(self, plaintext: bytes, context: str) -> bytes:
        nonce = os.urandom(NONCE_BYTES)
        return nonce + self._aead.encrypt(nonce, plaintext, context.encode())

    def decrypt(self, ciphertext: bytes, context: str) -> bytes:
        try:
            return self._aead.decrypt(
                ciphertext[:NONCE_BYTES], ciphertext[NONCE_BYTES:], context.encode()
            )
        except InvalidTag:
            raise DecryptionError("The ciphertext failed authentication.") from None


def parse_master_key(encoded_key: str) -> Cipher:
    """Return the cipher for a base64 key, or raise ValueError."""
    try:
        key = base64.b64decode(encoded_key, validate=True)
    except ValueError:
        key = b""
    if len(key) != KEY_BYTES:
        raise ValueError(f"must be {KEY_BYTES} bytes in base64 (openssl rand -base64 {KEY_BYTES})")
    return Cipher(key)
