import pytest

FINGERPRINT = ":".join(["AB"] * 32)


def test_apple_file_grants_passkeys_and_verification_links(client, context, monkeypatch):
    monkeypatch.setattr(context.settings, "apple_team_id", "TEAM123456")

    assert client.get("/.well-known/apple-app-site-association").json() == {
        "applinks": {"details": [{"appIDs": ["TEAM123456.app.handseal"], "components": [{"/": "/verify"}]}]},
        "webcredentials": {"apps": ["TEAM123456.app.handseal"]},
    }


def test_android_file_grants_passkeys_and_verification_links(client, context, monkeypatch):
    monkeypatch.setattr(context.settings, "android_certificate_fingerprints", [FINGERPRINT])

    assert client.get("/.well-known/assetlinks.json").json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.handseal",
                "sha256_cert_fingerprints": [FINGERPRINT],
            },
        }
    ]


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_file_of_an_unconfigured_platform_is_not_found(client, name):
    assert client.get(f"/.well-known/{name}").status_code == 404
