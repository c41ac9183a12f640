import re
from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.ports import LOOPBACK_HOST, find_free_port
from outlap_server.auth.mailer import SmtpMailer
from outlap_server.settings import SmtpSettings
from tests.helpers import get_error

BODY = {"email": "rider@example.com"}


class Inbox:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return self.reply


def check_password(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"outlap", b"right"), handled=False)


@pytest.fixture
def smtp_server():
    controller = Controller(
        Inbox(),
        hostname=LOOPBACK_HOST,
        port=find_free_port(),
        ready_timeout=30,
        authenticator=check_password,
        auth_require_tls=False,
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def create_smtp_client(create_client, smtp_server):
    def create(**overrides):
        values = {
            "host": LOOPBACK_HOST,
            "port": smtp_server.port,
            "security": "none",
            "sender": "Outlap <sign-in@example.com>",
        }
        return create_client(mailer=SmtpMailer(SmtpSettings(**values | overrides)))

    return create


def test_code_from_the_message_signs_in(create_smtp_client, smtp_server):
    client = create_smtp_client()
    client.post("/auth/request", json=BODY)

    message = message_from_bytes(smtp_server.handler.envelopes[0].content)
    code = re.search(r"code is (\d{6})\.", message.get_payload())[1]

    assert client.post("/auth/verify", json={**BODY, "code": code}).status_code == 200


def test_message_goes_from_the_sender_to_the_rider(create_smtp_client, smtp_server):
    create_smtp_client().post("/auth/request", json=BODY)

    [envelope] = smtp_server.handler.envelopes

    assert (envelope.mail_from, envelope.rcpt_tos) == ("sign-in@example.com", ["rider@example.com"])
    assert message_from_bytes(envelope.content)["From"] == "Outlap <sign-in@example.com>"


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
@pytest.mark.parametrize(("password", "expected_status"), [("right", 204), ("wrong", 503)])
def test_authenticates_to_the_mail_server(create_smtp_client, password, expected_status):
    client = create_smtp_client(username="outlap", password=password)

    assert client.post("/auth/request", json=BODY).status_code == expected_status


def test_starttls_never_falls_back_to_plain_text(create_smtp_client, smtp_server):
    response = create_smtp_client(security="starttls").post("/auth/request", json=BODY)

    assert get_error(response) == (503, "mail_unavailable")
    assert smtp_server.handler.envelopes == []


def test_rejected_message(create_smtp_client, smtp_server):
    smtp_server.handler.reply = "554 Rejected"

    response = create_smtp_client().post("/auth/request", json=BODY)

    assert get_error(response) == (503, "mail_unavailable")


def test_unreachable_mail_server(create_smtp_client):
    response = create_smtp_client(port=find_free_port()).post("/auth/request", json=BODY)

    assert get_error(response) == (503, "mail_unavailable")


def test_address_that_the_mail_server_cannot_encode(create_smtp_client, smtp_server):
    smtp_server.SMTP_kwargs["enable_SMTPUTF8"] = False

    response = create_smtp_client().post("/auth/request", json={"email": "andré@example.com"})

    assert get_error(response) == (503, "mail_unavailable")
