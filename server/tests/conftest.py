pytest_plugins = [
    "tests.fixtures.application",
    "tests.fixtures.catalog",
    "tests.fixtures.customers",
    "tests.fixtures.orders",
    "tests.fixtures.staff",
]
