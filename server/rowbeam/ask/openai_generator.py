import asyncio
import threading

from openai import APIConnectionError, APIStatusError, AsyncOpenAI
from openai.types.responses import ParsedResponse

from rowbeam.ask.prompt import INSTRUCTIONS, build_input
from rowbeam.ask.schemas import MAX_SQL_LENGTH, AskRequest
from rowbeam.ask.sql_generator import SqlAnswer, SqlGenerationError, SqlGenerationTimeoutError
from rowbeam.settings import OpenAiSettings

DEADLINE_SECONDS = 25
MAX_OUTPUT_TOKENS = 8000  # Includes reasoning tokens.

ModelResponse = ParsedResponse[SqlAnswer]


class OpenAiSqlGenerator:
    """Calls OpenAI on an event loop that all request threads share.

    The client's own timeouts measure inactivity, so a response that arrives slowly never reaches
    them. An asynchronous call can be cancelled at a total deadline, which closes its connection.
    """

    def __init__(
        self, settings: OpenAiSettings, deadline_seconds: float = DEADLINE_SECONDS
    ) -> None:
        self._settings = settings
        self._deadline_seconds = deadline_seconds
        self._responses = AsyncOpenAI(
            api_key=settings.openai_api_key.get_secret_value(),
            base_url=settings.openai_base_url,
            max_retries=0,
        ).responses
        self._loop = asyncio.new_event_loop()
        threading.Thread(target=self._loop.run_forever, name="openai", daemon=True).start()

    def generate_sql(self, request: AskRequest, account_hash: str) -> SqlAnswer:
        call = asyncio.wait_for(
            self._send_with_retry(request, account_hash), self._deadline_seconds
        )
        try:
            response = asyncio.run_coroutine_threadsafe(call, self._loop).result()
        except TimeoutError as error:
            message = f"OpenAI exceeded deadline_seconds={self._deadline_seconds}"
            raise SqlGenerationTimeoutError(message) from error
        except APIStatusError as error:
            raise SqlGenerationError(f"OpenAI returned status {error.status_code}") from error
        except Exception as error:  # A malformed response raises types outside `OpenAIError`.
            raise SqlGenerationError(f"OpenAI call raised {type(error).__name__}") from error
        return _extract_answer(response)

    async def _send_with_retry(self, request: AskRequest, account_hash: str) -> ModelResponse:
        try:
            return await self._send_request(request, account_hash)
        except APIConnectionError:  # The peer can close a pooled connection just as it is reused.
            return await self._send_request(request, account_hash)

    async def _send_request(self, request: AskRequest, account_hash: str) -> ModelResponse:
        return await self._responses.parse(
            model=self._settings.openai_model,
            reasoning={"effort": self._settings.openai_reasoning_effort},
            instructions=INSTRUCTIONS,
            input=build_input(request),
            text_format=SqlAnswer,
            max_output_tokens=MAX_OUTPUT_TOKENS,
            store=False,
            safety_identifier=account_hash,
            prompt_cache_key=account_hash,
            prompt_cache_options={"mode": "explicit"},
        )


def _extract_answer(response: ModelResponse) -> SqlAnswer:
    if response.status != "completed":
        raise SqlGenerationError(f"OpenAI response has status={response.status}")
    answer = response.output_parsed
    if answer is None:
        return SqlAnswer(sql=None, explanation=_extract_refusal(response))
    sql = (answer.sql or "").strip()
    if len(sql) > MAX_SQL_LENGTH:
        raise SqlGenerationError(f"OpenAI returned SQL over MAX_SQL_LENGTH={MAX_SQL_LENGTH}")
    return SqlAnswer(sql=sql or None, explanation=answer.explanation)


def _extract_refusal(response: ModelResponse) -> str:
    for item in response.output:
        if item.type == "message":
            for content in item.content:
                if content.type == "refusal":
                    return content.refusal
    raise SqlGenerationError("OpenAI response has neither an answer nor a refusal")
