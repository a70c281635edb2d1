from tests.support.clients import ApiClient


def test_command_creates_a_staff_account(app, anonymous):
    arguments = ["staff", "create", "--email", "Rita@Example.com", "--password", "long enough"]
    app.test_cli_runner().invoke(args=arguments)

    credentials = {"email": "rita@example.com", "password": "long enough"}
    access_token = anonymous.post("/auth/signin", credentials).json["accessToken"]
    assert ApiClient(app, access_token).get("/me").json["role"] == "staff"


def test_command_reports_a_registered_email(app, member):
    arguments = ["staff", "create", "--email", member.email, "--password", "long enough"]

    result = app.test_cli_runner().invoke(args=arguments)

    assert (result.exit_code, result.output) == (1, "Error: email is already registered\n")
