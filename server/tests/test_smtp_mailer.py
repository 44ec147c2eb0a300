import socket
from datetime import timedelta

import pytest
import trustme
from flask import Flask
from pydantic import SecretStr

from rowbeam.auth.mailer import MailError
from rowbeam.auth.smtp_mailer import SmtpMailer
from tests.support.smtp_server import build_smtp_settings, run_smtp_server

pytestmark = pytest.mark.parametrize("encryption", ["starttls", "tls"])


@pytest.fixture
def trusted_ca(monkeypatch):
    ca = trustme.CA()
    with ca.cert_pem.tempfile() as ca_file:
        monkeypatch.setenv("SSL_CERT_FILE", ca_file)
        yield ca


def send_code(settings):
    app = Flask(__name__)
    mailer = SmtpMailer(settings)
    mailer.init_app(app)
    with app.app_context():
        mailer.send_sign_in_code("ada@example.com", "012345", timedelta(minutes=10))


def get_failure_cause(settings):
    with pytest.raises(MailError) as error_info:
        send_code(settings)
    return error_info.value.__cause__


def test_delivers_code(trusted_ca, encryption):
    with run_smtp_server(trusted_ca.issue_cert("127.0.0.1"), encryption) as inbox:
        send_code(inbox.settings)

    [message] = inbox.messages
    assert message["From"] == "Rowbeam <sign-in@example.com>"
    assert message["To"] == "ada@example.com"
    assert "code is 012345." in message.get_content()
    assert "for 10 minutes" in message.get_content()


def test_rejects_untrusted_certificate(trusted_ca, encryption):
    with run_smtp_server(trustme.CA().issue_cert("127.0.0.1"), encryption) as inbox:
        assert "CERTIFICATE_VERIFY_FAILED" in str(get_failure_cause(inbox.settings))


def test_rejects_certificate_of_other_host(trusted_ca, encryption):
    with run_smtp_server(trusted_ca.issue_cert("mail.example.com"), encryption) as inbox:
        assert "IP address mismatch" in str(get_failure_cause(inbox.settings))


def test_reports_incorrect_password(trusted_ca, encryption):
    with run_smtp_server(trusted_ca.issue_cert("127.0.0.1"), encryption) as inbox:
        inbox.settings.smtp_password = SecretStr("incorrect")

        assert get_failure_cause(inbox.settings).smtp_code == 535


def test_times_out_on_unresponsive_server(encryption):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings = build_smtp_settings(
            listener.getsockname()[1], smtp_encryption=encryption, smtp_timeout_seconds=0.1
        )

        assert "timed out" in str(get_failure_cause(settings))
