"""Runs the production verifier on locally signed tokens, with a local certificate endpoint."""

import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.oauth2 import id_token as google_id_token

from akilda.accounts.google import GoogleAuthTokenVerifier
from akilda.errors import UnauthorizedError, UnavailableError

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
OTHER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class CertificateHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        pem = SIGNING_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.PKCS1)
        body = json.dumps({"key1": pem.decode()}).encode()
        self.send_response(self.server.status)
        self.send_header("Cache-Control", "public, max-age=3600")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)


@pytest.fixture
def certificate_server(monkeypatch):
    with HTTPServer(("127.0.0.1", 0), CertificateHandler) as server:
        server.request_count, server.status = 0, 200
        url = f"http://127.0.0.1:{server.server_port}"
        monkeypatch.setattr(google_id_token, "_GOOGLE_OAUTH2_CERTS_URL", url)
        monkeypatch.setenv("no_proxy", "127.0.0.1")
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def verifier(certificate_server):
    return GoogleAuthTokenVerifier(["android-client", "ios-client"])


def sign_token(key=SIGNING_KEY, algorithm="RS256", **overrides):
    now = int(time.time())
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "android-client",
        "sub": "1234",
        "iat": now - 600,
        "exp": now + 600,
    }
    signing_key = jwt.Key.load(key, algorithm) if key else None
    return jwt.encode(claims | overrides, signing_key, algorithm, headers={"kid": "key1"})


@pytest.mark.parametrize("audience", ["android-client", "ios-client"])
def test_token_for_a_configured_client_yields_its_subject(verifier, audience):
    assert verifier.verify_id_token(sign_token(aud=audience)) == "1234"


@pytest.mark.parametrize(
    "overrides",
    [
        {"key": OTHER_KEY},
        {"key": None, "algorithm": "none"},
        {"iss": "https://example.com"},
        {"aud": "other-client"},
        {"exp": int(time.time()) - 300},
    ],
    ids=["signature", "unsigned", "issuer", "audience", "expiry"],
)
def test_invalid_token_is_rejected(verifier, overrides):
    with pytest.raises(UnauthorizedError):
        verifier.verify_id_token(sign_token(**overrides))


@pytest.mark.parametrize("token", ["text", "a.b.c", "ş.ş.ş", "W10.W10.W10"])
def test_malformed_token_is_rejected(verifier, token):
    with pytest.raises(UnauthorizedError):
        verifier.verify_id_token(token)


def test_certificates_are_fetched_once(verifier, certificate_server):
    verifier.verify_id_token(sign_token())
    verifier.verify_id_token(sign_token())
    assert certificate_server.request_count == 1


def test_certificate_outage_is_not_reported_as_a_refusal(verifier, certificate_server):
    certificate_server.status = 500
    with pytest.raises(UnavailableError):
        verifier.verify_id_token(sign_token())
