"""Load a year of sample records into an account in the development database."""

import argparse
import asyncio

from dayleaf.database import Database
from dayleaf.encryption.cipher import parse_master_key
from dayleaf.fields import normalize_email
from dev.sample_data.loader import load_sample_data
from dev.settings import create_dev_settings


async def load_into_dev_database(email: str) -> int:
    settings = create_dev_settings()
    master_cipher = parse_master_key(settings.master_key.get_secret_value())
    database = Database(settings.database_url)
    try:
        return await load_sample_data(database, master_cipher, email)
    finally:
        await database.close()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("email", type=normalize_email)
    email = parser.parse_args().email
    print(f"Loaded {asyncio.run(load_into_dev_database(email))} records into {email}.")
