import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from rowbeam.settings import SmtpSettings
from tests.support.http_server import find_free_port


class Inbox:
    def __init__(self, settings):
        self.settings = settings
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if not session.authenticated:
            return "530 Authentication required"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def build_smtp_settings(port, **overrides):
    return SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=port,
        smtp_username="rowbeam",
        smtp_password="smtp-password",
        smtp_sender="Rowbeam <sign-in@example.com>",
        **overrides,
    )


@contextmanager
def run_smtp_server(certificate, encryption="starttls"):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    inbox = Inbox(build_smtp_settings(find_free_port(), smtp_encryption=encryption))
    controller = Controller(
        inbox,
        hostname=inbox.settings.smtp_host,
        port=inbox.settings.smtp_port,
        ssl_context=context if encryption == "tls" else None,
        tls_context=context if encryption == "starttls" else None,
        # aiosmtpd recognizes only STARTTLS as TLS.
        auth_require_tls=encryption == "starttls",
        authenticator=_authenticate_client,
        ready_timeout=60,
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


def _authenticate_client(server, session, envelope, mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"rowbeam", b"smtp-password"), handled=False)
