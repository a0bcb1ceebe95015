"""Generates a certificate chain with the extensions that Apple's library requires."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from cryptography.x509 import ocsp
from cryptography.x509.oid import AuthorityInformationAccessOID, NameOID

INTERMEDIATE_MARKER_OID = "1.2.840.113635.100.6.2.1"
LEAF_MARKER_OID = "1.2.840.113635.100.6.11.1"
DER_NULL = b"\x05\x00"
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Identity:
    certificate: x509.Certificate
    private_key: ec.EllipticCurvePrivateKey


class CertificateChain:
    def __init__(self, ocsp_url):
        self.root = create_identity("Test Root", issuer=None, is_ca=True, extensions=[])
        self.intermediate = create_identity(
            "Test Intermediate",
            issuer=self.root,
            is_ca=True,
            extensions=build_extensions(INTERMEDIATE_MARKER_OID, ocsp_url),
        )
        self.leaf = create_identity(
            "Test Leaf",
            issuer=self.intermediate,
            is_ca=False,
            extensions=build_extensions(LEAF_MARKER_OID, ocsp_url),
        )

    def sign_payload(self, payload, private_key=None):
        x5c = [
            b64encode(identity.certificate.public_bytes(Encoding.DER)).decode()
            for identity in (self.leaf, self.intermediate, self.root)
        ]
        signing_key = jwt.Key.load(private_key or self.leaf.private_key, "ES256")
        return jwt.encode(payload, signing_key, "ES256", {"x5c": x5c})

    def build_ocsp_response(self, request_bytes, *, is_revoked):
        serial_number = ocsp.load_der_ocsp_request(request_bytes).serial_number
        if serial_number == self.leaf.certificate.serial_number:
            subject, issuer = self.leaf, self.intermediate
        else:
            subject, issuer = self.intermediate, self.root
        now = datetime.now(UTC)
        return (
            ocsp.OCSPResponseBuilder()
            .add_response(
                cert=subject.certificate,
                issuer=issuer.certificate,
                algorithm=hashes.SHA256(),
                cert_status=ocsp.OCSPCertStatus.REVOKED if is_revoked else ocsp.OCSPCertStatus.GOOD,
                this_update=now - ONE_DAY,
                next_update=now + ONE_DAY,
                revocation_time=now - ONE_DAY if is_revoked else None,
                revocation_reason=None,
            )
            .responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
            .sign(issuer.private_key, hashes.SHA256())
            .public_bytes(Encoding.DER)
        )


def generate_private_key():
    return ec.generate_private_key(ec.SECP256R1())


def encode_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())


def build_extensions(marker_oid, ocsp_url):
    ocsp_access = x509.AccessDescription(
        AuthorityInformationAccessOID.OCSP, x509.UniformResourceIdentifier(ocsp_url)
    )
    return [
        x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL),
        x509.AuthorityInformationAccess([ocsp_access]),
    ]


def create_identity(common_name, *, issuer, is_ca, extensions):
    private_key = generate_private_key()
    signing_key = issuer.private_key if issuer else private_key
    subject = x509.Name([x509.NameAttribute(NameOID.COMMON_NAME, common_name)])
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_ca,
        crl_sign=is_ca,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - ONE_DAY)
        .not_valid_after(datetime.now(UTC) + ONE_DAY)
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    for extension in [
        x509.SubjectKeyIdentifier.from_public_key(private_key.public_key()),
        x509.AuthorityKeyIdentifier.from_issuer_public_key(signing_key.public_key()),
        *extensions,
    ]:
        builder = builder.add_extension(extension, critical=False)
    return Identity(builder.sign(signing_key, hashes.SHA256()), private_key)
