from concurrent.futures import ThreadPoolExecutor

from tests.billing.subscriptions import FakeSubscription, get_plan, post_receipt
from tests.factories import create_user


def delete_user(session, user):
    session.delete(user)
    session.commit()


def test_entitlement_is_not_shared_with_other_user(other_client, stored_subscription):
    assert get_plan(other_client) == "free"


def test_stored_purchase_is_refused_for_other_user(client, other_client, stored_subscription):
    response = post_receipt(other_client, stored_subscription.receipt)

    assert response.status_code == 409
    assert response.json()["code"] == "purchase_owned_by_other_account"
    assert (get_plan(client), get_plan(other_client)) == ("pro", "free")


def test_undelivered_purchase_is_refused_for_other_user(other_client, subscription):
    assert post_receipt(other_client, subscription.receipt).status_code == 409


def test_purchase_of_deleted_user_can_be_restored(session, user, other_client, stored_subscription):
    delete_user(session, user)

    assert post_receipt(other_client, stored_subscription.receipt).json()["plan"] == "pro"


def test_restored_purchase_is_bound_to_new_owner(
    session, user, other_client, create_client, stored_subscription
):
    delete_user(session, user)
    post_receipt(other_client, stored_subscription.receipt)

    response = post_receipt(create_client(create_user(session)), stored_subscription.receipt)

    assert response.status_code == 409


def test_resubscription_for_other_user_moves_purchase(
    client, other_client, other_user, stored_subscription
):
    stored_subscription.update_state(purchaser_id=other_user.id)

    post_receipt(other_client, stored_subscription.receipt)

    assert (get_plan(client), get_plan(other_client)) == ("free", "pro")


def test_concurrent_restores_bind_one_user(session, create_client, fake_verifier):
    subscription = FakeSubscription(fake_verifier, purchaser=None)
    clients = [create_client(create_user(session)) for _ in range(8)]

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = executor.map(lambda client: post_receipt(client, subscription.receipt), clients)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_deleted_user_cannot_read_entitlement(session, user, client):
    delete_user(session, user)

    assert client.get("/entitlement").status_code == 401


def test_deleted_user_cannot_verify_receipt(session, user, client, subscription):
    delete_user(session, user)

    assert post_receipt(client, subscription.receipt).status_code == 401
