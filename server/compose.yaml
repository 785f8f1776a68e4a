# One server and its database. Settings come from a .env file beside this one; see
# docs/operations.md. A reverse proxy on the host terminates TLS in front of port 8080.
name: tallywell

services:
  server:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://tallywell:${POSTGRES_PASSWORD:?}@database/tallywell
      TRUSTED_PROXY_COUNT: ${TRUSTED_PROXY_COUNT:-1}
    ports:
      - 127.0.0.1:8080:8080
    volumes:
      - reports:/var/lib/tallywell/reports
    ulimits:
      nofile: 65536
    stop_grace_period: 25s
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    # Parallel queries share memory through /dev/shm, which has 64 MB by default.
    shm_size: 256m
    restart: unless-stopped
    environment:
      POSTGRES_USER: tallywell
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username tallywell
      interval: 5s

volumes:
  database:
  reports:
