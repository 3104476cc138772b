name: dayleaf

x-database-url: &database-url postgresql://dayleaf:${DATABASE_PASSWORD:?}@database/dayleaf

services:
  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
      DATABASE_PASSWORD: ${DATABASE_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
      - ./create-database.sql:/docker-entrypoint-initdb.d/create-database.sql:ro
    healthcheck:
      # Over TCP, because the temporary server of the first start listens on its socket only.
      test: [CMD, pg_isready, --host, 127.0.0.1]
      interval: 5s
      retries: 12

  migrate:
    build: ../server
    command: [alembic, upgrade, head]
    environment:
      DATABASE_URL: *database-url
    depends_on:
      database:
        condition: service_healthy

  api:
    build: ../server
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: *database-url
      WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
      # Safe only while this service publishes no port: the proxy is then its only client.
      FORWARDED_ALLOW_IPS: '*'
      # Overrides env_file, which would hand the superuser's password to the API.
      POSTGRES_PASSWORD: ''
    depends_on:
      migrate:
        condition: service_completed_successfully

  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?}
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      - api

volumes:
  certificates:
  database:
