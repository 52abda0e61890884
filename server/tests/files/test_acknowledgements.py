import pytest

from tests.support.api import build_acknowledgement, generate_id, get_refusal

ACKNOWLEDGEMENT_ID = generate_id()


def test_acknowledgement_is_returned_as_sent(ready_file):
    ready_file.save_acknowledgement(ACKNOWLEDGEMENT_ID, remarks="The scuff is new")

    expected_acknowledgement = build_acknowledgement(id=ACKNOWLEDGEMENT_ID, remarks="The scuff is new")
    assert ready_file.get_detail()["acknowledgements"] == [expected_acknowledgement]


def test_only_a_new_or_changed_acknowledgement_increments_the_revision(draft_file):
    revisions = []
    for remarks in ("First", "First", "Second"):
        draft_file.save_acknowledgement(ACKNOWLEDGEMENT_ID, remarks=remarks)
        revisions.append(draft_file.get_detail()["revision"])

    assert revisions == [2, 2, 3]


def test_deletion_removes_the_acknowledgement(ready_file):
    ready_file.save_acknowledgement(ACKNOWLEDGEMENT_ID)

    ready_file.send("DELETE", f"/acknowledgements/{ACKNOWLEDGEMENT_ID}")

    assert ready_file.get_detail()["acknowledgements"] == []


def test_deleted_acknowledgement_cannot_be_saved_again(ready_file):
    ready_file.send("DELETE", f"/acknowledgements/{ACKNOWLEDGEMENT_ID}")

    assert get_refusal(ready_file.save_acknowledgement(ACKNOWLEDGEMENT_ID)) == (409, "deleted")


def test_eleventh_acknowledgement_is_refused(draft_file):
    assert [draft_file.save_acknowledgement().status_code for _ in range(11)] == [204] * 10 + [422]


@pytest.mark.parametrize("path", ["M0 0", "M10 20L30 40 M5 5L6 6", "M 1 2 3 4", "M1 1" + "L1 1" * 4_999])
def test_signature_path_of_lines_is_accepted(draft_file, path):
    assert draft_file.save_acknowledgement(signatureSvgPath=path).status_code == 204


@pytest.mark.parametrize("path", ['M0 0"/><script>', "M601 0", "M0 241", "M1", "M1 2 3", "L1 1", "M1.5 2", "M1 2345"])
def test_malformed_signature_path_is_refused(draft_file, path):
    assert get_refusal(draft_file.save_acknowledgement(signatureSvgPath=path)) == (422, "invalid_request")
