"""Answers a question in two short transactions, with no connection held in between.

The first admits the model call and charges nothing, so a crash costs the user nothing. The second
checks the balance again as it charges: if concurrent questions spent the last credit, the answer
is withheld.
"""

from uuid import UUID

from rowbeam.accounts.repository import lock_account
from rowbeam.ask.charges import authorize_request, charge_request
from rowbeam.ask.model_calls import CALL_LIFETIME, finish_call, start_call
from rowbeam.ask.schemas import AskRequest, AskResponse
from rowbeam.ask.sql_generator import SqlAnswer, SqlGenerationError, SqlGenerationTimeoutError
from rowbeam.database import db
from rowbeam.errors import ApiError, ErrorCode
from rowbeam.keyed_hash import compute_keyed_hash
from rowbeam.rate_limits import enforce_rate_limit
from rowbeam.services import get_services, get_settings


def answer_question(account_id: UUID, request: AskRequest) -> AskResponse:
    body_hash = compute_keyed_hash("ask_body", request.model_dump_json())
    authorize_request(lock_account(account_id), request.request_id, body_hash)
    call_id = start_call(account_id)
    max_count = get_settings().hourly_questions_per_account
    enforce_rate_limit("HOURLY_QUESTIONS_PER_ACCOUNT", str(account_id), max_count)
    db.session.commit()

    try:
        answer = _generate_answer(account_id, request)
        account = lock_account(account_id)
        if not finish_call(call_id):
            message = f"The answer took over {CALL_LIFETIME.seconds} s"
            raise ApiError(ErrorCode.MODEL_TIMEOUT, message)
        if answer.sql is not None:
            charge_request(account, request.request_id, body_hash)
        db.session.commit()
    except Exception:
        db.session.rollback()
        finish_call(call_id)
        db.session.commit()
        raise
    return AskResponse(
        sql=answer.sql, explanation=answer.explanation, credit_balance=account.credit_balance
    )


def _generate_answer(account_id: UUID, request: AskRequest) -> SqlAnswer:
    account_hash = compute_keyed_hash("model_user", str(account_id))
    try:
        return get_services().sql_generator.generate_sql(request, account_hash)
    except SqlGenerationError as error:
        is_timeout = isinstance(error, SqlGenerationTimeoutError)
        code = ErrorCode.MODEL_TIMEOUT if is_timeout else ErrorCode.MODEL_UNAVAILABLE
        raise ApiError(code, str(error)) from error
