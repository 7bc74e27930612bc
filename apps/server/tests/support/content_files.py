"""A small valid content directory that a test edits in memory."""

import yaml

from akilda.content.files.decks import MIN_CARD_COUNT
from akilda.content.files.directory import load_directory
from akilda.content.schemas import CardContent

PLACEMENT_HEADER = "year,round,level,score_year,position_title,institution,province,min_score,quota"


def build_card(number, **overrides):
    return {
        "id": f"card{number}",
        "front": f"{number} sayısının iki katı kaçtır?",
        "back": str(2 * number),
        "explanation": "Sayı kendisiyle toplanır.",
        "trueStatement": f"{number} sayısının iki katı {2 * number} eder.",
        "falseStatement": f"{number} sayısının iki katı {2 * number + 1} eder.",
        "visual": {"kind": "formula", "lines": [f"2 · {number} = {2 * number}"]},
        **overrides,
    }


def build_deck(first_number=0, card_count=MIN_CARD_COUNT):
    return {
        "title": "Katlar",
        "icon": "scroll",
        "levels": ["P3"],
        "sortIndex": 10,
        "cards": [build_card(first_number + index) for index in range(card_count)],
    }


def build_subject(subject_id):
    return {
        "id": subject_id,
        "name": "Ders",
        "section": "culture",
        "examWeight": 27,
        "color": "purple",
        "icon": "scroll",
    }


class ContentFiles:
    def __init__(self, directory):
        self.directory = directory
        self.deck = build_deck()
        self.cards = self.deck["cards"]
        self.deck_path = directory / "decks/mathematics/multiples.yaml"
        # Text is written as it is, and any other value as YAML.
        self.contents = {
            "icons.yaml": ["scroll"],
            "provinces.yaml": ["Kayseri", "Iğdır"],
            "subjects.yaml": [build_subject("mathematics"), build_subject("citizenship")],
            "decks/mathematics/multiples.yaml": self.deck,
        }

    def write_directory(self):
        for name, value in self.contents.items():
            path = self.directory / name
            path.parent.mkdir(parents=True, exist_ok=True)
            if not isinstance(value, str):
                value = yaml.dump(
                    value, Dumper=yaml.CSafeDumper, allow_unicode=True, sort_keys=False
                )
            path.write_text(value, encoding="utf-8")
        return self.directory

    def collect_errors(self):
        errors = load_directory(self.write_directory()).errors
        return [str(error).replace(f"{self.directory}/", "") for error in errors]

    def load_first_card(self):
        loader = load_directory(self.write_directory())
        assert loader.errors == []
        _, card = loader.get_records(CardContent)[0]
        return card
