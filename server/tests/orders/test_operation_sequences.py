"""Random sequences of order operations, compared with a model of the shop after each step."""

from dataclasses import dataclass, field
from itertools import count
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

INITIAL_STOCK_QTY = 5
NEXT_STATUSES = {
    "submitted": "confirmed",
    "confirmed": "ready_for_collection",
    "ready_for_collection": "collected",
}


@dataclass
class ExpectedOrder:
    id: str
    client: object
    request: dict
    quantities: dict
    statuses: list = field(default_factory=lambda: ["submitted"])


class ShopModel:
    """Each operation calls the API, checks the status code and records the expected effect."""

    def __init__(self, *, products, customer_clients, manager_client, build_order_body):
        self.products = products
        self.customer_clients = customer_clients
        self.manager_client = manager_client
        self.build_order_body = build_order_body
        self.deleted_clients = []
        self.orders = []
        self.on_hand_quantities = {product.id: product.stock_qty for product in products}

    def get_order(self, order_index):
        return self.orders[order_index % len(self.orders)]

    def get_reserved_qty(self, product_id):
        open_orders = (order for order in self.orders if order.statuses[-1] in NEXT_STATUSES)
        return sum(order.quantities.get(product_id, 0) for order in open_orders)

    def get_stock_qty(self, product_id):
        return self.on_hand_quantities[product_id] - self.get_reserved_qty(product_id)

    async def submit_order(self, customer_index, product_indexes, qty):
        client = self.customer_clients[customer_index]
        products = [self.products[index] for index in product_indexes]
        request = {
            "json": self.build_order_body(*products, qty=qty),
            "headers": {"Idempotency-Key": str(uuid4())},
        }
        response = await client.post("/orders", **request)
        if client in self.deleted_clients:
            assert response.status_code == 401
        elif any(self.get_stock_qty(product.id) < qty for product in products):
            assert response.json()["code"] == "insufficient_stock"
        else:
            assert response.status_code == 201
            quantities = {product.id: qty for product in products}
            self.orders.append(ExpectedOrder(response.json()["id"], client, request, quantities))

    async def replay_order(self, order_index):
        order = self.get_order(order_index)
        response = await order.client.post("/orders", **order.request)
        if order.client in self.deleted_clients:
            assert response.status_code == 401
        else:
            assert response.json()["id"] == order.id

    async def cancel_order(self, order_index):
        order = self.get_order(order_index)
        response = await order.client.post(f"/orders/{order.id}/cancel")
        if order.client in self.deleted_clients:
            assert response.status_code == 401
        elif order.statuses[-1] != "submitted":
            assert response.status_code == 409
        else:
            assert response.status_code == 200
            order.statuses.append("cancelled")

    async def set_status(self, order_index, status):
        order = self.get_order(order_index)
        response = await self.manager_client.post(
            f"/staff/orders/{order.id}/status", json={"status": status}
        )
        next_status = NEXT_STATUSES.get(order.statuses[-1])
        if next_status is None or status not in (next_status, "cancelled"):
            assert response.status_code == 409
            return
        assert response.status_code == 200
        order.statuses.append(status)
        if status == "collected":
            for product_id, qty in order.quantities.items():
                self.on_hand_quantities[product_id] -= qty

    async def advance_order(self, order_index, step_count):
        for status in list(NEXT_STATUSES.values())[:step_count]:
            await self.set_status(order_index, status)

    async def count_stock(self, product_index, on_hand_qty):
        product_id = self.products[product_index].id
        response = await self.manager_client.post(
            f"/staff/products/{product_id}/stock", json={"on_hand_qty": on_hand_qty}
        )
        if on_hand_qty < self.get_reserved_qty(product_id):
            assert response.status_code == 422
        else:
            assert response.status_code == 200
            self.on_hand_quantities[product_id] = on_hand_qty

    async def delete_account(self, customer_index):
        client = self.customer_clients[customer_index]
        response = await client.delete("/account")
        assert response.status_code == (401 if client in self.deleted_clients else 204)
        self.deleted_clients.append(client)
        for order in self.orders:
            if order.client is client and order.statuses[-1] == "submitted":
                order.statuses.append("cancelled")


def build_step_strategy(operation, *argument_strategies):
    return st.tuples(st.just(operation), st.tuples(*argument_strategies))


CUSTOMER_INDEXES = PRODUCT_INDEXES = st.integers(0, 1)
ORDER_INDEXES = st.integers(0, 3)
STATUSES = st.sampled_from(["cancelled", "collected", *NEXT_STATUSES])
SUBMIT_STEPS = build_step_strategy(
    ShopModel.submit_order,
    CUSTOMER_INDEXES,
    st.lists(PRODUCT_INDEXES, min_size=1, unique=True),
    st.integers(1, 3),
)
STEPS = st.one_of(
    SUBMIT_STEPS,
    build_step_strategy(ShopModel.replay_order, ORDER_INDEXES),
    build_step_strategy(ShopModel.cancel_order, ORDER_INDEXES),
    build_step_strategy(ShopModel.set_status, ORDER_INDEXES, STATUSES),
    build_step_strategy(ShopModel.advance_order, ORDER_INDEXES, st.integers(1, 3)),
    build_step_strategy(ShopModel.count_stock, PRODUCT_INDEXES, st.integers(0, 8)),
    build_step_strategy(ShopModel.delete_account, CUSTOMER_INDEXES),
)


@pytest.fixture
def create_model(
    settings, create_product, create_customer_client, manager_client, build_order_body
):
    """Return a model with new products and customers, so that examples share no order data."""
    settings.max_submitted_orders = 100
    phones = (f"+23324{index:07d}" for index in count())

    async def create():
        return ShopModel(
            products=[await create_product(stock_qty=INITIAL_STOCK_QTY) for _ in range(2)],
            customer_clients=[await create_customer_client(next(phones)) for _ in range(2)],
            manager_client=manager_client,
            build_order_body=build_order_body,
        )

    return create


@pytest.fixture
def assert_database_matches(execute_sql, get_stock_qty):
    async def assert_matches(model):
        for product in model.products:
            assert await get_stock_qty(product) == model.get_stock_qty(product.id)
        rows = await execute_sql(
            """
            SELECT id::text, status,
                ARRAY(SELECT status FROM order_events WHERE order_id = orders.id ORDER BY id)
            FROM orders
            WHERE id IN (SELECT order_id FROM order_lines WHERE product_id = ANY(:product_ids))
            ORDER BY created_at
            """,
            product_ids=[product.id for product in model.products],
        )
        assert rows == [(order.id, order.statuses[-1], order.statuses) for order in model.orders]

    return assert_matches


@hypothesis_settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=20,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(first_step=SUBMIT_STEPS, steps=st.lists(STEPS, min_size=6, max_size=14))
async def test_operations_conserve_stock_and_record_one_event_per_change(
    create_model, assert_database_matches, first_step, steps
):
    model = await create_model()

    for operation, arguments in [first_step, *steps]:
        await operation(model, *arguments)
        await assert_database_matches(model)
