import pytest

POINTS = [{"name": "A", "x": 0, "y": 3}, {"name": "B", "x": 0, "y": 0}]
FIGURE = {"kind": "figure", "description": "Doğru parçası", "points": POINTS}
TABLE = {"kind": "table", "headers": ["A", "B", "C"]}
TIMELINE = {
    "kind": "timeline",
    "events": [{"date": str(1900 + index), "label": f"E{index}"} for index in range(10)],
}


@pytest.mark.parametrize(
    ("visual", "expected"),
    [
        ({"kind": "photo"}, "'photo'"),
        ({"kind": "illustration", "icon": "unicorn", "caption": "At"}, "icon 'unicorn'"),
        ({"kind": "illustration", "icon": "scroll"}, "caption: Field required"),
        ({"kind": "map", "provinces": ["Atlantis"]}, "province 'Atlantis'"),
        ({"kind": "map"}, "at least one of provinces"),
        ({"kind": "map", "markers": [{"label": "Roma", "lat": 41.9, "lon": 12.5}]}, "lon:"),
        ({"kind": "steps", "steps": ["A", "B"], "highlight": ["C"]}, "highlight ['C']"),
        ({**TABLE, "rows": [["a", "b", "c"], ["d", "e"]]}, "must have 3 cells"),
        ({**TABLE, "rows": [["a", "b", "c"], ["d", "e", "f" * 29]]}, "at most 28 characters"),
        ({**FIGURE, "segments": [{"start": "A", "end": "Z"}]}, "points ['Z']"),
        ({**FIGURE, "points": POINTS * 2}, "must be unique"),
        (TIMELINE, "at most 5 items"),
        ({"shared": "missing"}, "shared visual 'missing'"),
    ],
)
def test_invalid_visual_is_rejected(files, visual, expected):
    files.cards[0]["visual"] = visual
    [error] = files.collect_errors()
    assert expected in error


@pytest.mark.parametrize(
    "line", [r"\frac{a + 1}{\sqrt[3]{x^{2}}}", r"0,\overline{3} ≤ a_{n}", r"A = \{1, 2\}", "[0, 1]"]
)
def test_valid_formula_is_accepted(files, line):
    files.cards[0]["visual"] = {"kind": "formula", "lines": [line]}
    assert files.load_first_card().visual.lines == [line]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        (r"\pi r", r"unknown command \pi"),
        ("x^2", "must be in braces"),
        (r"\frac{a}", "must be in braces"),
        (r"\sqrt{x", "no closing brace"),
        ("{1, 2}", "must follow a command"),
        ("x}", "no opening brace"),
        ("x" * 31, "split the line"),
    ],
)
def test_invalid_formula_is_rejected(files, line, expected):
    files.cards[0]["visual"] = {"kind": "formula", "lines": [line]}
    [error] = files.collect_errors()
    assert expected in error


@pytest.mark.parametrize(
    ("highlight", "expected"),
    [
        (["E0"], ["E0", "E1", "E2", "E3"]),
        (["E5"], ["E4", "E5", "E6", "E7"]),
        (["E9"], ["E6", "E7", "E8", "E9"]),
        (["E6", "E3"], ["E3", "E4", "E5", "E6"]),
    ],
)
def test_shared_timeline_is_cut_around_the_highlight(files, highlight, expected):
    files.deck["sharedVisuals"] = {"events": TIMELINE}
    files.cards[0]["visual"] = {"shared": "events", "highlight": highlight}
    assert files.load_first_card().visual.get_labels() == expected


def test_shared_table_keeps_five_rows(files):
    rows = [[f"R{index}", "b", "c"] for index in range(30)]
    files.deck["sharedVisuals"] = {"rows": {**TABLE, "rows": rows}}
    files.cards[0]["visual"] = {"shared": "rows", "highlight": ["R10"]}
    assert files.load_first_card().visual.rows == rows[8:13]


def test_highlights_farther_apart_than_the_window_are_rejected(files):
    files.deck["sharedVisuals"] = {"events": TIMELINE}
    files.cards[0]["visual"] = {"shared": "events", "highlight": ["E0", "E4"]}
    [error] = files.collect_errors()
    assert "spans 5 entries" in error


def test_reference_overrides_highlight_and_caption(files):
    files.deck["sharedVisuals"] = {"chain": {"kind": "steps", "steps": ["A", "B"], "caption": "X"}}
    files.cards[0]["visual"] = {"shared": "chain", "highlight": ["B"], "caption": "Y"}
    expected = {"kind": "steps", "steps": ["A", "B"], "highlight": ["B"], "caption": "Y"}
    assert files.load_first_card().visual.model_dump() == expected
