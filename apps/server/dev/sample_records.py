"""Valid JSON records of a phone, for tests and benchmarks."""

from typing import Any
from uuid import uuid4

Record = dict[str, Any]

DEVICE_ID = "0b9c1c52-6f0e-4c53-9d0a-3f6a1f0f8a11"
REVIEWED_AT = "2025-03-03T17:00:00.000Z"


def build_review_log(**overrides: object) -> Record:
    return {
        "id": str(uuid4()),
        "cardId": "card0",
        "rating": "easy",
        "reviewedAt": REVIEWED_AT,
        "elapsedMs": 4200,
        "deviceId": DEVICE_ID,
        **overrides,
    }


def build_review_logs(count: int) -> list[Record]:
    return [build_review_log(cardId=f"card{index}") for index in range(count)]


def build_card_state(**overrides: object) -> Record:
    return {
        "cardId": "card0",
        "state": "review",
        "due": "2025-03-06T17:00:00.000Z",
        "stability": 2.3065,
        "difficulty": 2.11810397,
        "reps": 1,
        "lapses": 0,
        "lastReview": REVIEWED_AT,
        "updatedAt": REVIEWED_AT,
        **overrides,
    }


def build_study_session(**overrides: object) -> Record:
    return {
        "id": str(uuid4()),
        "kind": "review",
        "startedAt": REVIEWED_AT,
        "localDate": "2025-03-03",
        "durationSec": 300,
        "cardsSeen": 20,
        "correct": 15,
        **overrides,
    }


def build_user_badge(**overrides: object) -> Record:
    return {"badgeId": "streak-1", "earnedAt": REVIEWED_AT, **overrides}


def build_mock_exam(**overrides: object) -> Record:
    return {
        "id": str(uuid4()),
        "takenOn": "2025-03-02",
        "level": "P3",
        "aptitudeNet": 45.25,
        "cultureNet": 40,
        "isDeleted": False,
        **overrides,
    }
