from contextlib import suppress
from dataclasses import replace
from datetime import date
from unittest.mock import DEFAULT, Mock

import pytest
from sqlalchemy import select

from dawnleaf.ai.client import GeneratedInsight
from dawnleaf.daily_selections.models import DailySelection
from dawnleaf.scheduler.insights_job import run_insights_job
from dawnleaf.scheduler.jobs import LEASE_DURATION
from tests.factories import create_book, create_tip, create_tips
from tests.scheduler.support import (
    create_pro_user,
    expire_entitlement,
    list_insight_rows,
    list_insight_statuses,
    parse_local_time,
    run_scheduler,
    run_scheduler_until,
)

INSIGHTS_AT = parse_local_time("2027-01-09 05:00")
END_OF_DAY = parse_local_time("2027-01-09 23:59")


def list_sent_tip_ids(services):
    return [tip.id for tip in services.ai_client.generate_insights.call_args.args[0]]


def run_scheduler_with_crashing_worker(services):
    crashing_client = Mock(generate_insights=Mock(side_effect=SystemExit))
    with suppress(SystemExit):
        run_scheduler(replace(services, ai_client=crashing_client))


@pytest.mark.parametrize(
    ("local_time", "expected_statuses"), [("04:59", []), ("05:00", ["ready"] * 4)]
)
def test_insights_are_built_from_five_local_time(
    services, session, user, local_time, expected_statuses
):
    run_scheduler_until(services, parse_local_time(f"2027-01-09 {local_time}"))

    assert list_insight_statuses(session, user) == expected_statuses


def test_selection_is_built_even_without_consent(services, session, clock):
    create_pro_user(session, clock, tip_count=8, ai_consent_at=None)

    run_scheduler_until(services, INSIGHTS_AT)

    assert len(session.scalars(select(DailySelection)).one().tip_ids) == 5


def test_provider_is_called_once_per_local_date(services, user):
    run_scheduler_until(services, parse_local_time("2027-01-10 23:59"))
    run_insights_job(services, user.id)

    assert services.ai_client.generate_insights.call_count == 2


def test_failed_date_is_not_generated_again(services, session, user):
    services.ai_client.set_failure(is_enabled=True)
    run_scheduler_until(services, INSIGHTS_AT)
    services.ai_client.set_failure(is_enabled=False)

    run_insights_job(services, user.id)

    assert list_insight_statuses(session, user) == ["failed"] * 4


@pytest.mark.parametrize("is_failing", [False, True])
def test_devices_are_notified_of_the_outcome(services, user, is_failing):
    services.ai_client.set_failure(is_enabled=is_failing)

    run_scheduler_until(services, INSIGHTS_AT)

    assert services.event_publisher.changed_user_ids == [user.id]


@pytest.mark.parametrize("arguments", [{"tip_count": 2}, {"tip_count": 3, "ai_consent_at": None}])
def test_provider_is_not_called_without_three_tips_and_consent(services, session, clock, arguments):
    create_pro_user(session, clock, **arguments)

    run_scheduler_until(services, END_OF_DAY)

    services.ai_client.generate_insights.assert_not_called()


def test_provider_is_not_called_after_expiry(services, session, clock, user):
    expire_entitlement(session, clock, user)

    run_scheduler_until(services, END_OF_DAY)

    services.ai_client.generate_insights.assert_not_called()


def test_input_has_only_the_users_active_tips(services, session, clock, other_user):
    user = create_pro_user(session, clock)
    active_tips = create_tips(session, user, tip_count=3, text="Active")
    create_tip(session, user, is_hidden=True)
    create_tip(session, user, book=create_book(session, user, is_paused=True))
    create_tip(session, other_user, id=active_tips[0].id)

    run_scheduler_until(services, INSIGHTS_AT)

    sent_tips = services.ai_client.generate_insights.call_args.args[0]
    assert [tip.text for tip in sent_tips] == ["Active"] * 3


def test_input_is_limited_to_thirty_tips(services, session, clock):
    create_pro_user(session, clock, tip_count=45)

    run_scheduler_until(services, INSIGHTS_AT)

    assert len(set(list_sent_tip_ids(services))) == 30


def test_input_favours_tips_that_were_seldom_shown(services, session, clock):
    user = create_pro_user(session, clock)
    create_tips(session, user, tip_count=100, shown_count=20, last_shown_on=date(2027, 1, 8))
    unseen_tips = create_tips(session, user, tip_count=10)

    run_scheduler_until(services, INSIGHTS_AT)

    assert {tip.id for tip in unseen_tips} <= set(list_sent_tip_ids(services))


def test_provider_call_holds_no_database_connection(services, engine, user):
    connection_counts = []

    def record_connection_count(*_):
        connection_counts.append(engine.pool.checkedout())
        return DEFAULT

    services.ai_client.generate_insights.side_effect = record_connection_count

    run_scheduler_until(services, INSIGHTS_AT)

    assert connection_counts == [0]


def test_task_that_overlaps_a_generation_does_not_call_the_provider(services, user):
    def run_second_task(*_):
        run_insights_job(services, user.id)
        return DEFAULT

    services.ai_client.generate_insights.side_effect = run_second_task

    run_scheduler_until(services, INSIGHTS_AT)

    assert services.ai_client.generate_insights.call_count == 1


def test_job_of_a_crashed_worker_runs_again_after_its_lease(services, session, clock, user):
    clock.set_now(INSIGHTS_AT)
    run_scheduler_with_crashing_worker(services)

    run_scheduler_until(services, INSIGHTS_AT + LEASE_DURATION)

    assert list_insight_statuses(session, user) == ["ready"] * 4


def test_date_fails_after_five_crashes(services, session, clock, user):
    clock.set_now(INSIGHTS_AT)
    for _ in range(5):
        run_scheduler_with_crashing_worker(services)
        clock.set_now(clock.get_now() + LEASE_DURATION)

    run_scheduler(services)

    assert list_insight_statuses(session, user) == ["failed"] * 4


def test_worker_that_outlives_its_lease_does_not_replace_the_insights(
    services, session, clock, user
):
    def return_after_the_lease(*_):
        run_scheduler_until(services, INSIGHTS_AT + LEASE_DURATION)
        return [GeneratedInsight("Late", "Body", [])] * 4

    slow_client = Mock(generate_insights=return_after_the_lease)
    clock.set_now(INSIGHTS_AT)

    run_scheduler(replace(services, ai_client=slow_client))

    assert list_insight_rows(session, user)[0].title not in ("", "Late")


def test_date_requested_during_the_previous_dates_generation_is_generated(services, clock, client):
    def request_next_date(*_):
        services.ai_client.generate_insights.side_effect = None
        clock.advance_time(minutes=1)
        client.get("/today")
        run_scheduler(services)
        return DEFAULT

    services.ai_client.generate_insights.side_effect = request_next_date
    clock.set_now(END_OF_DAY)

    run_scheduler_until(services, parse_local_time("2027-01-10 00:02"))

    assert client.get("/today").json()["insightStatus"] == "ready"
