from apiflask import APIBlueprint
from flask import request

from rowbeam.ask.answers import answer_question
from rowbeam.ask.schemas import AskRequest, AskResponse
from rowbeam.auth.sessions import get_current_account, token_auth

MAX_BODY_BYTES = 1024 * 1024

blueprint = APIBlueprint("ask", __name__)


@blueprint.before_request
def set_body_limit() -> None:
    request.max_content_length = MAX_BODY_BYTES


@blueprint.post("/ask")
@blueprint.auth_required(token_auth)
@blueprint.input(AskRequest, arg_name="body")
@blueprint.output(AskResponse)
def ask_question(body: AskRequest) -> AskResponse:
    """Generate SQL for a question, for one credit"""
    return answer_question(get_current_account().id, body)
