from tests.support.clients import PASSWORD, ApiClient


def change_password(member, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": "a new password"}
    return member.put("/me/password", body)


def test_new_password_signs_in(anonymous, member):
    change_password(member)

    credentials = {"email": member.email, "password": "a new password"}
    assert anonymous.post("/auth/signin", credentials).status_code == 200


def test_only_other_devices_are_signed_out(app, anonymous, member):
    tokens = anonymous.post("/auth/signin", {"email": member.email, "password": PASSWORD}).json

    change_password(member)

    other_device = ApiClient(app, tokens["accessToken"])
    assert (member.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)


def test_wrong_current_password_is_a_field_error(member):
    response = change_password(member, "not the password")

    assert response.json["fieldErrors"] == {"currentPassword": "wrong_password"}
