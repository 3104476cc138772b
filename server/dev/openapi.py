"""Print the OpenAPI document of the production app. Needs no database."""

import json

from dayleaf.app import create_app
from dev.outbox import Outbox
from dev.settings import create_dev_settings

if __name__ == "__main__":
    print(json.dumps(create_app(create_dev_settings(), Outbox()).openapi(), indent=2))
