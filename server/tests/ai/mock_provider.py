"""A local OpenAI-compatible server that logs the requests it receives."""

import json

from werkzeug import Response

from dawnleaf.ai.chat_completions_client import ChatCompletionsClient
from dawnleaf.ai.settings import AiSettings


def build_json_response(body, status=200, headers=None):
    return Response(json.dumps(body), status, headers, content_type="application/json")


def build_completion(content, *, finish_reason="stop", refusal=None):
    message = {"role": "assistant", "content": content, "refusal": refusal}
    choice = {"index": 0, "finish_reason": finish_reason, "message": message}
    return build_json_response({"object": "chat.completion", "choices": [choice]})


def build_error_response(status, code=None, headers=None):
    body = {"error": {"message": "The request failed.", "type": "error", "code": code}}
    return build_json_response(body, status, headers or {"retry-after-ms": "1"})


def build_insights_json(insight_count=4, **overrides):
    insights = [
        {"title": f"Title {number}", "body": "Do it today.", "source_tip_ids": [1], **overrides}
        for number in range(1, insight_count + 1)
    ]
    return json.dumps({"insights": insights})


def build_candidates_json(tips):
    return json.dumps({"is_known_book": True, "tips": tips})


class MockProvider:
    def __init__(self, httpserver):
        self._httpserver = httpserver

    def create_client(self, **settings):
        return ChatCompletionsClient(
            AiSettings(
                ai_base_url=self._httpserver.url_for("/v1"),
                ai_api_key="test-key",
                ai_model="test-model",
                **settings,
            )
        )

    def set_handler(self, handler):
        self._httpserver.expect_request("/v1/chat/completions").respond_with_handler(handler)

    def set_responses(self, *responses):
        """Answer with `responses` in order, then repeat the last one."""
        remaining_responses = iter(responses)
        self.set_handler(lambda request: next(remaining_responses, responses[-1]))

    def list_requests(self):
        return [request for request, _ in self._httpserver.log]
