from dawnleaf.ai.chat_completions_client import ChatCompletionsClient
from dawnleaf.ai.client import AiClient
from dawnleaf.ai.settings import AiSettings
from dawnleaf.settings import load_settings


def create_ai_client() -> AiClient:
    """Return the client of the provider that the `AI_*` environment variables name."""
    return ChatCompletionsClient(load_settings(AiSettings))
