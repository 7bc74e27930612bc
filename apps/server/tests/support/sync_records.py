from dev import sample_records

BUILDER_BY_LIST = {
    "reviewLogs": sample_records.build_review_log,
    "cardStates": sample_records.build_card_state,
    "studySessions": sample_records.build_study_session,
    "userBadges": sample_records.build_user_badge,
    "mockExams": sample_records.build_mock_exam,
}
NO_RECORDS = {name: [] for name in BUILDER_BY_LIST}


def build_one_record_per_list():
    return {name: [build_record()] for name, build_record in BUILDER_BY_LIST.items()}


def get_sorted_ids(records):
    return sorted(record["id"] for record in records)
