"""Seeded simulations of consecutive days on the production sampling query."""

from datetime import timedelta
from random import Random
from statistics import mean

from sqlalchemy import Text, Uuid, cast, func, update

from dawnleaf.daily_selections.models import SELECTION_SIZE
from dawnleaf.daily_selections.sampling import sample_selection_tip_ids
from dawnleaf.library.models import Tip
from tests.factories import create_tip, create_tips, create_user
from tests.support.fakes import NOW, TODAY

NEW_TIP_ID = "00000000-0000-4000-8000-000000000001"


def create_reproducible_library(session, *, tip_count):
    """Return a user whose tip ids are the same in every run, since the draw depends on them."""
    user = create_user(session)
    create_tips(session, user, tip_count=tip_count)
    fixed_id = cast(func.md5(cast(Tip.sync_version, Text)), Uuid)
    session.execute(update(Tip.__table__).where(Tip.user_id == user.id).values(id=fixed_id))
    session.commit()
    return user


def simulate_days(session, user, *, day_count, seed):
    """Return the ids shown on `day_count` consecutive days, and roll the changes back."""
    random, shown_ids = Random(seed), set()
    for day_index in range(day_count):
        local_date = TODAY + timedelta(days=day_index)
        tip_ids = sample_selection_tip_ids(
            session, user_id=user.id, local_date=local_date, tip_count=SELECTION_SIZE, random=random
        )
        session.execute(
            update(Tip.__table__)
            .where(Tip.user_id == user.id, Tip.id.in_(tip_ids))
            .values(last_shown_on=local_date, shown_count=Tip.shown_count + 1)
        )
        shown_ids.update(map(str, tip_ids))
    session.rollback()
    return shown_ids


def compute_mean_unseen_count(session, *, tip_count, day_count, trial_count):
    user = create_reproducible_library(session, tip_count=tip_count)
    return mean(
        tip_count - len(simulate_days(session, user, day_count=day_count, seed=seed))
        for seed in range(trial_count)
    )


def compute_new_tip_shown_rate(session, *, older_tip_count, day_count, trial_count):
    """No older tip has been shown, which gives each the highest base weight."""
    user = create_reproducible_library(session, tip_count=older_tip_count)
    create_tip(session, user, id=NEW_TIP_ID, created_at=NOW)
    return mean(
        NEW_TIP_ID in simulate_days(session, user, day_count=day_count, seed=seed)
        for seed in range(trial_count)
    )
