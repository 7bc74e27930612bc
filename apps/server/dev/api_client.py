"""A minimal client of the API, for tests and benchmarks."""

from collections import defaultdict

from httpx2 import Client, Response

from dev.fake_google import SUBJECT_PREFIX
from dev.sample_records import Record

LIST_NAMES = ("reviewLogs", "cardStates", "studySessions", "userBadges", "mockExams")


class Device:
    """One sign-in with its sync cursor."""

    def __init__(self, client: Client, subject: str) -> None:
        response = client.post("/auth/google", json={"idToken": SUBJECT_PREFIX + subject})
        body = response.raise_for_status().json()
        self.client = client
        self.token: str = body["token"]
        self.profile: Record = body["profile"]
        self.cursor = 0

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}

    def post_sync(self, **uploads: object) -> Response:
        """Send one request and leave the cursor unchanged, as if the response were lost."""
        body = {"cursor": self.cursor, **uploads}
        return self.client.post("/sync", json=body, headers=self.headers)

    def sync_page(self, **uploads: object) -> Record:
        page: Record = self.post_sync(**uploads).raise_for_status().json()
        self.cursor = page["cursor"]
        self.profile = page["profile"]
        return page

    def download_records(self) -> dict[str, list[Record]]:
        """Return all of the account's records, by list name."""
        self.cursor = 0
        records: dict[str, list[Record]] = defaultdict(list)
        while True:
            page = self.sync_page()
            for name in LIST_NAMES:
                records[name] += page[name]
            if not page["hasMore"]:
                return records


def download_content(client: Client, since: int = 0) -> list[Response]:
    """Return every page of `GET /content` after `since`."""
    responses = []
    while True:
        responses.append(client.get("/content", params={"since": since}).raise_for_status())
        page = responses[-1].json()
        if not page["hasMore"]:
            return responses
        since = page["version"]
