import smtplib
import ssl
from datetime import timedelta

from flask_mail import Connection, Mail, Message

from rowbeam.auth.mailer import MailError
from rowbeam.settings import SmtpSettings

BODY_TEMPLATE = """\
Your Rowbeam sign-in code is {code}.

It works once, for {minute_count} minutes. If you didn't ask for it, you can ignore this email.
"""


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify certificates."""

    def __init__(self, mail: Mail, settings: SmtpSettings) -> None:
        super().__init__(mail)
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        address = (settings.smtp_host, settings.smtp_port)
        timeout = settings.smtp_timeout_seconds
        context = ssl.create_default_context()
        client: smtplib.SMTP
        if settings.smtp_encryption == "tls":
            client = smtplib.SMTP_SSL(*address, timeout=timeout, context=context)
        else:
            client = smtplib.SMTP(*address, timeout=timeout)
            client.starttls(context=context)
        client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return client


class SmtpMailer(Mail):
    """A Flask extension: call `init_app` before sending."""

    def __init__(self, settings: SmtpSettings) -> None:
        super().__init__()
        self._settings = settings

    def connect(self) -> Connection:
        return VerifiedConnection(self, self._settings)

    def send_sign_in_code(self, email: str, code: str, lifetime: timedelta) -> None:
        message = Message(
            subject="Your Rowbeam sign-in code",
            sender=self._settings.smtp_sender,
            recipients=[email],
            body=BODY_TEMPLATE.format(code=code, minute_count=lifetime // timedelta(minutes=1)),
        )
        try:
            self.send(message)
        except OSError as error:  # The base class of SMTP, TLS and timeout errors.
            raise MailError from error
