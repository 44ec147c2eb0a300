import json

from tests.support.http_server import LocalHttpServer, build_json_response


class OpenAiServer(LocalHttpServer):
    """Speaks OpenAI's Responses API. Tests replace `create_response`."""

    def __init__(self):
        super().__init__()
        self.request_bodies = []
        self.create_response = build_answer_response

    def handle_request(self, request):
        assert request.path == "/responses"
        self.request_bodies.append(request.json)
        return self.create_response()


def build_answer_response(sql="SELECT 1", status="completed"):
    return build_text_response(json.dumps({"sql": sql, "explanation": "A constant."}), status)


def build_text_response(text, status="completed"):
    return build_model_response([{"type": "output_text", "annotations": [], "text": text}], status)


def build_model_response(content, status="completed"):
    message = {"id": "msg_1", "type": "message", "role": "assistant", "status": "completed"}
    return build_json_response(
        {
            "id": "resp_1",
            "object": "response",
            "created_at": 1,
            "model": "gpt-6-luna",
            "status": status,
            "parallel_tool_calls": False,
            "tool_choice": "auto",
            "tools": [],
            "output": [
                {"id": "rs_1", "type": "reasoning", "summary": []},
                {**message, "content": content},
            ],
        }
    )
