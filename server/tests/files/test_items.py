import pytest

from tests.support.api import build_file, build_item, generate_id, get_refusal
from tests.support.concurrency import run_concurrently


@pytest.fixture
def file(account):
    return account.create_file(items=[build_item(order=0), build_item(order=1)])


def update_item(file, index, **fields):
    return file.update(items=[{"id": file.item_ids[index], **fields}])


def skip_item(file, index):
    return update_item(file, index, state="skipped", skipReason="No access")


def get_item_state(file, index):
    item = file.get_detail()["items"][index]
    return item["state"], item["skipReason"]


def test_file_is_a_draft_while_an_item_is_to_do(file):
    file.add_photo()

    assert file.get_detail()["status"] == "draft"


def test_file_is_ready_when_every_item_is_done_or_skipped(file):
    file.add_photo()

    assert skip_item(file, 1).json()["status"] == "ready"


def test_file_without_photos_is_never_ready(draft_file):
    assert skip_item(draft_file, 0).json()["status"] == "draft"


def test_client_cannot_mark_an_item_done(file):
    update_item(file, 0, state="done")

    assert get_item_state(file, 0) == ("todo", None)


def test_skip_needs_a_reason(file):
    assert get_refusal(update_item(file, 0, state="skipped", skipReason=" ")) == (422, "invalid_request")


def test_todo_clears_the_skip_reason(file):
    skip_item(file, 0)

    update_item(file, 0, state="todo")

    assert get_item_state(file, 0) == ("todo", None)


def test_upload_overrides_a_skip(file):
    skip_item(file, 0)

    file.add_photo()

    assert get_item_state(file, 0) == ("done", None)


def test_late_skip_does_not_override_a_photo(file):
    file.add_photo()

    skip_item(file, 0)

    assert get_item_state(file, 0) == ("done", None)


def test_deleting_the_last_photo_makes_the_item_to_do(file):
    file.add_photo().send("DELETE")

    assert get_item_state(file, 0) == ("todo", None)


def test_concurrent_edits_of_different_items_both_survive(file):
    run_concurrently([lambda: update_item(file, 0, note="Scuff"), lambda: update_item(file, 1, note="Stain")])

    assert [item["note"] for item in file.get_detail()["items"]] == ["Scuff", "Stain"]


def test_unknown_id_with_zone_label_and_order_adds_an_item(file):
    file.update(items=[{"id": generate_id(), "zone": "Cellar", "label": "Door", "order": -1}])

    assert file.get_detail()["items"][0]["zone"] == "Cellar"


def test_change_to_an_unknown_item_is_refused(file):
    assert get_refusal(file.update(items=[{"id": generate_id(), "note": "Scuff"}])) == (409, "item_not_found")


def test_item_with_photos_cannot_be_removed(file):
    file.add_photo()

    assert get_refusal(file.update(removedItemIds=[file.item_ids[0]])) == (409, "item_has_photos")


def test_refused_update_changes_nothing(file):
    file.add_photo()
    expected_detail = file.get_detail()

    file.update(title="Edited", items=[build_item()], removedItemIds=file.item_ids)

    assert file.get_detail() == expected_detail


def test_change_to_a_removed_item_is_ignored(file):
    file.update(removedItemIds=[file.item_ids[0]])
    expected_detail = file.get_detail()

    assert file.update(items=[build_item(id=file.item_ids[0], note="Late")]).status_code == 200
    assert file.get_detail() == expected_detail


def test_upload_restores_a_removed_item(file):
    file.update(removedItemIds=[file.item_ids[0]])

    file.add_photo()

    assert [item["id"] for item in file.get_detail()["items"]] == file.item_ids


def test_item_id_of_another_file_does_not_change_that_file(other_account, sealed_file):
    expected_detail = sealed_file.get_detail()

    other_account.create_file(items=[build_item(id=sealed_file.item_ids[0], label="Other")]).send("DELETE")

    assert sealed_file.get_detail() == expected_detail


def test_file_with_501_items_is_refused(account):
    body = build_file(items=[build_item() for _ in range(501)])

    assert get_refusal(account.send("POST", "/files", json=body)) == (422, "too_many_items")


def test_removed_item_does_not_count_against_the_item_limit(file, set_limits):
    set_limits(items_per_file=2)

    assert file.update(items=[build_item()], removedItemIds=[file.item_ids[0]]).status_code == 200
