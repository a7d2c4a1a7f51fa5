"""Text that has a meaning in SQL, JSON or an array literal is stored unchanged."""

import pytest

pytestmark = pytest.mark.parametrize(
    "text",
    ["null", "NULL", '1/8" shim', "a,b", "{a}", '["a"]', "C:\\new", "a\nb\tc", "50%s 'x'", "🏁 é"],
)


def test_text_field_is_unchanged(user, text):
    user.insert_record("cars", name=text)

    assert user.pull_records("cars")[0]["name"] == text


def test_list_item_is_unchanged(user, text):
    car = user.insert_record("cars")

    user.insert_record("maintenanceLogs", carId=car["id"], parts=[text, "Glow plug"])

    assert user.pull_records("maintenanceLogs")[0]["parts"] == [text, "Glow plug"]


def test_map_key_and_value_are_unchanged(user, text):
    car = user.insert_record("cars")

    user.insert_record("setups", carId=car["id"], values={text: text})

    assert user.pull_records("setups")[0]["values"] == {text: text}
