from rowbeam.accounts.models import Account, LedgerReason
from rowbeam.accounts.repository import add_ledger_entry, get_or_create_account
from rowbeam.database import db

MIN_BALANCE_BY_EMAIL = {"demo@rowbeam.test": 3, "empty@rowbeam.test": 0}


def seed_test_logins() -> None:
    for email, min_balance in MIN_BALANCE_BY_EMAIL.items():
        account = get_or_create_account(email)
        set_credit_balance(account, max(account.credit_balance, min_balance))
    db.session.commit()


def set_credit_balance(locked_account: Account, credit_balance: int) -> None:
    delta = credit_balance - locked_account.credit_balance
    if delta != 0:
        add_ledger_entry(locked_account, delta, LedgerReason.GRANT)
