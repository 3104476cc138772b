"""Row-level security helpers for migrations."""

from alembic import op
from sqlalchemy import text

from dayleaf.database import REQUEST_ROLE_SQL

# A reused connection returns an unset value as '', hence nullif.
CURRENT_USER_ID = "CAST(nullif(current_setting('dayleaf.user_id', true), '') AS uuid)"
CURRENT_LOOKUP_KEY = "nullif(current_setting('dayleaf.lookup_key', true), '')"


def create_request_role() -> None:
    """Create the role that requests run as, and allow the login to switch to it.

    unique_violation means that a concurrent migration of another database did the same first.
    """
    op.execute(f"""
        DO $$
        DECLARE
            role_name name := {REQUEST_ROLE_SQL};
        BEGIN
            IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = role_name) THEN
                EXECUTE 'CREATE ROLE ' || quote_ident(role_name) || ' NOLOGIN';
                EXECUTE 'GRANT ' || quote_ident(role_name) || ' TO SESSION_USER';
            END IF;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN
            NULL;
        END $$
    """)


def get_request_role() -> str:
    """Return the request role's name, quoted for use in DDL."""
    return str(op.get_bind().scalar(text(f"SELECT quote_ident({REQUEST_ROLE_SQL})")))


def enable_row_security(
    table_name: str,
    condition: str = f"user_id = (SELECT {CURRENT_USER_ID})",
    privileges: str = "SELECT, INSERT, UPDATE, DELETE",
) -> None:
    """Enable and force row-level security on table_name.

    Requests get `privileges` on the rows that satisfy `condition`. The table's owner sees every
    row, but only inside Database.begin_maintenance.
    """
    request_role = get_request_role()
    op.execute(f"ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY")
    op.execute(f"ALTER TABLE {table_name} FORCE ROW LEVEL SECURITY")
    op.execute(f"GRANT {privileges} ON {table_name} TO {request_role}")
    op.execute(f"CREATE POLICY request ON {table_name} TO {request_role} USING ({condition})")
    op.execute(
        f"CREATE POLICY maintenance ON {table_name} TO SESSION_USER"
        " USING (current_setting('dayleaf.maintenance', true) = 'on')"
    )
