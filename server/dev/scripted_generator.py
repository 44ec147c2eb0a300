import json
from pathlib import Path

from rowbeam.ask.schemas import AskRequest
from rowbeam.ask.sql_generator import SqlAnswer

SAMPLE_QUESTIONS_FILE = Path(__file__).with_name("sample_questions.json")


class ScriptedSqlGenerator:
    """Answers the listed questions about the sample database without a model."""

    def __init__(self) -> None:
        samples = json.loads(SAMPLE_QUESTIONS_FILE.read_bytes())
        self._answer_by_question = {
            _normalize_question(sample["question"]): SqlAnswer.model_validate(sample)
            for sample in samples
        }
        question_list = "\n".join(f"- {sample['question']}" for sample in samples)
        self._default_answer = SqlAnswer(
            sql=None,
            explanation=(
                "This question needs an OpenAI key: start the development server with "
                f"`OPENAI_API_KEY` set. Without a key, you can ask:\n\n{question_list}"
            ),
        )

    def generate_sql(self, request: AskRequest, account_hash: str) -> SqlAnswer:
        question = _normalize_question(request.question)
        return self._answer_by_question.get(question, self._default_answer)


def _normalize_question(question: str) -> str:
    return "".join(question.casefold().split()).rstrip(".,;:!?…")
