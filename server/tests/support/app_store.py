"""A certificate authority shaped like Apple's, which signs transactions and notifications."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from margent.billing.app_store import INTERMEDIATE_OID, RECEIPT_SIGNER_OID
from margent.core.clock import get_current_time

DER_NULL = b"\x05\x00"


@dataclass(frozen=True)
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate

    def encode_certificate(self):
        return self.certificate.public_bytes(Encoding.DER)


def create_signer(common_name, issuer=None, marker_oid=None, *, is_ca=True):
    key = ec.generate_private_key(ec.SECP384R1() if is_ca else ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN={common_name}")
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else name,
        subject_name=name,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
    )
    builder = (
        builder.not_valid_before(get_current_time() - timedelta(days=10))
        .not_valid_after(get_current_time() + timedelta(days=10))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    )
    if marker_oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(marker_oid, DER_NULL), False)
    return Signer(key, builder.sign(issuer.key if issuer else key, hashes.SHA384()))


def create_chain(root, leaf_oid=RECEIPT_SIGNER_OID, intermediate_oid=INTERMEDIATE_OID):
    intermediate = create_signer("Intermediate", root, intermediate_oid)
    return [create_signer("Leaf", intermediate, leaf_oid, is_ca=False), intermediate, root]


def compute_timestamp_ms(day_offset):
    return int((get_current_time() + timedelta(days=day_offset)).timestamp()) * 1000


def sign_transaction(chain, algorithm="ES256", **overrides):
    payload = {
        "originalTransactionId": "2000000001",
        "bundleId": "app.margent",
        "productId": "margent.monthly",
        "environment": "Production",
        "signedDate": compute_timestamp_ms(0),
        "expiresDate": compute_timestamp_ms(30),
        **overrides,
    }
    return sign_payload(chain, payload, algorithm)


def sign_notification(chain, notification_type, transaction=None):
    data = {"bundleId": "app.margent", "environment": "Production"}
    if transaction:
        data["signedTransactionInfo"] = transaction
    payload = {
        "notificationType": notification_type,
        "signedDate": compute_timestamp_ms(0),
        "data": data,
    }
    return sign_payload(chain, payload)


def sign_payload(chain, payload, algorithm="ES256"):
    headers = {"x5c": [b64encode(signer.encode_certificate()).decode() for signer in chain]}
    key = None if algorithm == "none" else jwt.Key.load(chain[0].key, algorithm)
    return jwt.encode(payload, key, algorithm, headers)
