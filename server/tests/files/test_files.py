import pytest

from tests.support.api import build_file, build_item, get_refusal
from tests.support.concurrency import run_concurrently


def list_all_ids(account, limit):
    file_ids, parameters = [], {"limit": limit}
    while True:
        page = account.send("GET", "/files", params=parameters).json()
        file_ids += [file["id"] for file in page["files"]]
        if page["nextCursor"] is None:
            return file_ids
        parameters["cursor"] = page["nextCursor"]


def test_new_file_is_a_draft_at_revision_1(draft_file):
    detail = draft_file.get_detail()

    assert (detail["status"], detail["revision"], detail["photoCount"]) == ("draft", 1, 0)


def test_repeated_creation_returns_the_current_file(account, draft_file):
    draft_file.update(title="Edited")

    assert account.send("POST", "/files", json=build_file(id=draft_file.id)).json() == draft_file.get_detail()


def test_concurrent_creations_of_one_id_all_succeed(account):
    body = build_file()

    responses = run_concurrently([lambda: account.send("POST", "/files", json=body)] * 4)

    assert [response.status_code for response in responses] == [200] * 4


def test_context_must_suit_the_type(account):
    response = account.send("POST", "/files", json=build_file(type="vehicle", context="move_in"))

    assert get_refusal(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("sent_time", "expected_time"),
    [
        ("2027-01-10T10:12:44.120-09:30", "2027-01-10T10:12:44.120-09:30"),
        ("2027-01-10T10:12:44.000+00:00", "2027-01-10T10:12:44.000+00:00"),
        ("2027-01-10T10:12:44Z", "2027-01-10T10:12:44.000Z"),
        ("1970-01-01T00:00:00.123456+14:00", "1970-01-01T00:00:00.123+14:00"),
    ],
)
def test_device_time_keeps_its_offset(account, sent_time, expected_time):
    assert account.create_file(createdAt=sent_time).get_detail()["createdAt"] == expected_time


def test_blank_optional_text_becomes_null(account):
    assert account.create_file(note=" \n").get_detail()["note"] is None


def test_title_length_counts_code_points(account):
    assert account.create_file(title="🔑" * 80).get_detail()["title"] == "🔑" * 80


def test_update_changes_only_the_named_fields(account):
    file = account.create_file(note="Keys at the agency", assetDescription="3 rue Haute")
    expected_detail = file.get_detail() | {"title": "Edited", "note": None, "revision": 2}

    file.update(title="Edited", note=None)

    assert file.get_detail() == expected_detail


def test_update_that_changes_nothing_keeps_the_revision(account):
    item = build_item(reading={"value": "4821.6", "unit": "kWh", "serialNumber": None}, condition="worn")
    fields = {"title": "Flat", "parties": [{"name": "Ana", "role": "tenant"}], "language": "fr", "items": [item]}
    file = account.create_file(**fields)

    assert file.update(**fields).json()["revision"] == 1


def test_files_are_listed_newest_first_across_offsets(account):
    older_file = account.create_file(createdAt="2027-01-10T12:00:00.000+05:00")
    newer_file = account.create_file(createdAt="2027-01-10T09:00:00.000+01:00")

    assert list_all_ids(account, limit=1) == [newer_file.id, older_file.id]


def test_paging_lists_each_file_once_when_times_are_equal(account):
    file_ids = [account.create_file().id for _ in range(5)]

    assert list_all_ids(account, limit=2) == sorted(file_ids, reverse=True)


def test_baseline_copies_the_sealed_values(account):
    item = build_item(condition="good", reading={"value": "4821.6", "unit": "kWh", "serialNumber": "A1"})
    earlier = account.create_sealed_file(items=[item]).get_detail()

    baseline = account.create_file(context="move_out", baselineFileId=earlier["id"]).get_detail()["baseline"]

    assert (baseline["sealId"], baseline["manifestHash"]) == (earlier["sealId"], earlier["manifestHash"])
    assert baseline["items"][0]["reading"] == item["reading"]
    assert baseline["items"][0]["photos"] == [{key: earlier["photos"][0][key] for key in ("id", "sha256")}]


def test_baseline_outlives_the_earlier_file(account, sealed_file):
    later_file = account.create_sealed_file(baselineFileId=sealed_file.id)
    expected_detail = later_file.get_detail()

    sealed_file.send("DELETE")

    assert later_file.get_detail() == expected_detail


def test_unsealed_file_gives_no_baseline(account, ready_file):
    assert account.create_file(baselineFileId=ready_file.id).get_detail()["baseline"] is None


def test_file_of_another_account_gives_no_baseline(other_account, sealed_file):
    assert other_account.create_file(baselineFileId=sealed_file.id).get_detail()["baseline"] is None
