pytest_plugins = [
    "tests.fixtures.app",
    "tests.fixtures.callers",
    "tests.fixtures.clock",
    "tests.fixtures.commands",
    "tests.fixtures.consultations",
    "tests.fixtures.labs",
    "tests.fixtures.logs",
    "tests.fixtures.populated_member",
    "tests.fixtures.push",
    "tests.fixtures.sign_in",
    "tests.fixtures.sockets",
]
