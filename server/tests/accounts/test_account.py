def test_new_account_asks_about_location(account):
    assert account.send("GET", "/account").json()["locationDefault"] == "ask"


def test_location_default_is_saved(account):
    account.send("PATCH", "/account", json={"locationDefault": "off"})

    assert account.send("GET", "/account").json()["locationDefault"] == "off"
