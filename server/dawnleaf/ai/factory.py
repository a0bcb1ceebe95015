from dawnleaf.ai.chat_completions_client import ChatCompletionsClient
from dawnleaf.ai.client import AiClient
from dawnleaf.ai.settings import AiSettings


def create_ai_client() -> AiClient:
    """Return the client of the provider that the `AI_*` environment variables name."""
    return ChatCompletionsClient(AiSettings())
