#!/usr/bin/env bash
# Run from server/. Serves the dev entry on a new DATABASE_URL database, and drops it on exit.
set -e

# A trapped signal waits for the foreground server, so its connections close before the drop.
trap exit INT TERM
.venv/bin/python -m dev.database create
trap '.venv/bin/python -m dev.database drop' EXIT
.venv/bin/python -m dev.serve "$@"
