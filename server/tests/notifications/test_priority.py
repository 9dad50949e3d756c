from dzifa.favourites.alerts import create_favourite_alerts
from dzifa.notifications.models import Channel
from dzifa.notifications.outbox import claim_due_messages
from dzifa.scheduler import run_with_session


async def test_order_push_is_claimed_before_earlier_favourite_alert(
    database, customer_client, push_token, order, advance_order, execute_sql
):
    await customer_client.put(f"/favourites/{order['lines'][0]['product_id']}")
    await execute_sql("UPDATE products SET price_pesewas = 100")
    await run_with_session(database, create_favourite_alerts)
    await advance_order(order, "confirmed")

    async with database.open_autocommit_session() as session:
        [first_message] = await claim_due_messages(session, channel=Channel.PUSH, limit=1)
        [second_message] = await claim_due_messages(session, channel=Channel.PUSH, limit=1)

    assert first_message.title == "Order confirmed"
    assert second_message.title == "A favourite is cheaper"
