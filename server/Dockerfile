FROM python:3.11-slim

ENV PYTHONDONTWRITEBYTECODE=1 PYTHONUNBUFFERED=1
WORKDIR /srv/dayleaf

COPY requirements.lock ./
RUN pip install --no-cache-dir --requirement requirements.lock

COPY alembic.ini ./
COPY migrations migrations
COPY dayleaf dayleaf

USER nobody
EXPOSE 8000
HEALTHCHECK --interval=15s --timeout=10s --start-period=30s \
    CMD ["python", "-c", "from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health')"]
# Uvicorn starts WEB_CONCURRENCY processes.
CMD ["uvicorn", "--factory", "dayleaf.main:create_production_app", "--host", "0.0.0.0", "--port", "8000", \
     "--ws-max-size", "65536"]
