from difflib import SequenceMatcher

SORT_INDEX_STEP = 1024


def assign_sort_indexes(ids: list[str], stored_indexes: dict[str, int]) -> dict[str, int]:
    """Give `ids` increasing indexes, and keep as many of `stored_indexes` as possible.

    Indexes have gaps, so inserting, moving or removing one card changes no other card.
    """
    # Of two ids with the same stored index, only one can keep it.
    id_by_index = {index: stored_id for stored_id, index in stored_indexes.items()}
    stored_ids = [id_by_index[index] for index in sorted(id_by_index)]
    blocks = SequenceMatcher(a=ids, b=stored_ids, autojunk=False).get_matching_blocks()
    indexes: list[int] = []
    for start, _, size in blocks:
        kept_indexes = [stored_indexes[kept_id] for kept_id in ids[start : start + size]]
        new_count = start - len(indexes)
        lower_bound = indexes[-1] if indexes else 0
        step = (kept_indexes[0] - lower_bound) // (new_count + 1) if size else SORT_INDEX_STEP
        if step < 1:
            return assign_sort_indexes(ids, {})
        indexes += [lower_bound + step * (offset + 1) for offset in range(new_count)]
        indexes += kept_indexes
    return dict(zip(ids, indexes, strict=True))
