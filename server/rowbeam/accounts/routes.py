from apiflask import APIBlueprint

from rowbeam.accounts.repository import lock_account
from rowbeam.accounts.schemas import AccountResponse
from rowbeam.auth.sessions import get_current_account, token_auth
from rowbeam.database import db

blueprint = APIBlueprint("accounts", __name__)


@blueprint.get("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(AccountResponse)
def get_account() -> AccountResponse:
    """Get the email address and credit balance"""
    return AccountResponse.model_validate(get_current_account())


@blueprint.delete("/account")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_account() -> str:
    """Delete the account with its sessions, credits and orders"""
    db.session.delete(lock_account(get_current_account().id))
    db.session.commit()
    return ""
