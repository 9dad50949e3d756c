pytest_plugins = [
    "tests.fixtures.application",
    "tests.fixtures.catalog",
    "tests.fixtures.customers",
    "tests.fixtures.design_requests",
    "tests.fixtures.notifications",
    "tests.fixtures.orders",
    "tests.fixtures.pages",
    "tests.fixtures.sockets",
    "tests.fixtures.staff",
]
