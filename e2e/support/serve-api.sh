#!/usr/bin/env bash
# Run from server/. The dev entry creates and migrates DATABASE_URL; this script drops it on exit.
set -e

# A trapped signal waits for the foreground server, so its connections close before the drop.
trap exit INT TERM
trap '.venv/bin/python -m dev.database drop' EXIT
.venv/bin/python -m dev.serve "$@"
