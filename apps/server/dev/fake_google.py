FIXED_SUBJECT = "dev-user"
SUBJECT_PREFIX = "subject:"


class FakeGoogleTokenVerifier:
    """Accepts any token. `subject:NAME` signs in as NAME, and any other as `FIXED_SUBJECT`."""

    def verify_id_token(self, id_token: str) -> str:
        if id_token.startswith(SUBJECT_PREFIX):
            return id_token.removeprefix(SUBJECT_PREFIX)
        return FIXED_SUBJECT
