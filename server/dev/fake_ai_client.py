import re
import time
from collections.abc import Sequence
from itertools import cycle
from random import Random

from redis import Redis

from dawnleaf.ai.client import (
    INSIGHT_COUNT,
    MAX_INSIGHT_BODY_LENGTH,
    GeneratedInsight,
    GenerationError,
    SourceTip,
    UnknownBookError,
)
from dev.fake_ai_texts import FALLBACK_TOPICS, INSIGHT_OPENINGS, TOPICS, Topic

CANDIDATE_TOPIC_COUNT = 4


class FakeAiClient:
    """Composes deterministic output from its input. A title with "unknown" is an unknown book."""

    def __init__(self, redis: Redis, key_prefix: str, latency_seconds: float = 0) -> None:
        self._redis = redis
        self._failures_key = f"{key_prefix}fake-ai-failures"
        self._latency_seconds = latency_seconds

    def set_failure(self, *, is_enabled: bool, input_text: str = "") -> None:
        """Switch failure for calls whose title or tips contain `input_text` (all if empty)."""
        if is_enabled:
            self._redis.sadd(self._failures_key, input_text)
        else:
            self._redis.srem(self._failures_key, input_text)

    def is_failure_enabled(self, input_text: str = "") -> bool:
        members = self._redis.smembers(self._failures_key)
        texts = (member.decode() if isinstance(member, bytes) else member for member in members)
        return any(text in input_text for text in texts)

    def generate_candidates(self, title: str, author: str | None) -> list[str]:
        self._simulate_request(title)
        if "unknown" in title.casefold():
            raise UnknownBookError("title contains 'unknown'")
        topics = Random(f"{title}{author}").sample(TOPICS, len(TOPICS))
        topics.sort(key=lambda topic: not _matches_topic(title, topic))
        return [text for topic in topics[:CANDIDATE_TOPIC_COUNT] for text in topic.candidates]

    def generate_insights(
        self,
        tips: Sequence[SourceTip],
        age: int | None,
        occupation: str | None,
        interests: Sequence[str],
    ) -> list[GeneratedInsight]:
        self._simulate_request("\n".join(tip.text for tip in tips))
        return compose_insights(tips, age, occupation, interests)

    def _simulate_request(self, input_text: str) -> None:
        time.sleep(self._latency_seconds)
        if self.is_failure_enabled(input_text):
            raise GenerationError("FakeAiClient failure is enabled")


def compose_insights(
    tips: Sequence[SourceTip], age: int | None, occupation: str | None, interests: Sequence[str]
) -> list[GeneratedInsight]:
    """Return insights that each quote one of `tips` and end with the action of its topic."""
    insights = []
    for index, (topic, source_tips) in enumerate(_assign_topics(tips)):
        opening = INSIGHT_OPENINGS[index].format(
            tip=source_tips[0].text,
            work=_describe_work(occupation),
            interest=interests[index // 2 % len(interests)].lower() if interests else "reading",
            experience=f"At {age}," if age else "By now",
        )
        body = f"{opening} {topic.insight_action}"[:MAX_INSIGHT_BODY_LENGTH]
        source_tip_ids = [tip.id for tip in source_tips]
        insights.append(GeneratedInsight(topic.insight_title, body, source_tip_ids))
    return insights


def _assign_topics(tips: Sequence[SourceTip]) -> list[tuple[Topic, list[SourceTip]]]:
    """Return `INSIGHT_COUNT` distinct topics with up to two tips each, keyword matches first."""
    tips_by_topic: dict[Topic, list[SourceTip]] = {}
    for tip in tips:
        if topic := next((topic for topic in TOPICS if _matches_topic(tip.text, topic)), None):
            tips_by_topic.setdefault(topic, []).append(tip)
    quoted_tips = [topic_tips[0] for topic_tips in tips_by_topic.values()]
    unquoted_first = sorted(tips, key=lambda tip: tip in quoted_tips)
    for topic, tip in zip(FALLBACK_TOPICS, cycle(unquoted_first)):
        tips_by_topic[topic] = [tip]
    return [(topic, topic_tips[:2]) for topic, topic_tips in tips_by_topic.items()][:INSIGHT_COUNT]


def _describe_work(occupation: str | None) -> str:
    if not occupation:
        return "on a full day"
    article = "an" if occupation[0].lower() in "aeiou" else "a"
    return f"as {article} {occupation.lower()}"


def _matches_topic(text: str, topic: Topic) -> bool:
    return re.search(rf"(?<!\w)(?:{topic.keyword_pattern})", text, re.IGNORECASE) is not None
