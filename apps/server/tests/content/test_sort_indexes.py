from hypothesis import given, settings
from hypothesis import strategies as st

from akilda.content.sort_indexes import assign_sort_indexes

IDS = st.sampled_from("abcdefgh")


@settings(deadline=None, derandomize=True, max_examples=1000)
@given(st.lists(IDS, unique=True), st.dictionaries(IDS, st.integers(0, 12)))
def test_indexes_increase_in_file_order(ids, stored_indexes):
    indexes = assign_sort_indexes(ids, stored_indexes)
    actual = [indexes[card_id] for card_id in ids]
    assert actual == sorted(set(actual))


def test_moving_one_id_changes_only_its_index():
    stored_indexes = assign_sort_indexes(list("abcde"), {})
    indexes = assign_sort_indexes(list("aebcd"), stored_indexes)
    assert [key for key in indexes if indexes[key] != stored_indexes[key]] == ["e"]
