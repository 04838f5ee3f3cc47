name: sitwith

x-server: &server
  build:
    context: ../server
    dockerfile: ../deploy/server.Dockerfile
  env_file: .env
  environment:
    DATABASE_URL: postgresql://sitwith:${POSTGRES_PASSWORD:?}@postgres/sitwith
    CELERY_BROKER_URL: redis://redis:6379/0
    # Only Caddy can reach the API, so its X-Forwarded-For header is trusted.
    FORWARDED_ALLOW_IPS: "*"
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_healthy
  restart: unless-stopped

services:
  caddy:
    image: caddy:2
    environment:
      API_DOMAIN: ${API_DOMAIN:?}
    ports: ["80:80", "443:443"]
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy_data:/data
    depends_on: [api]
    restart: unless-stopped

  api:
    <<: *server
    deploy:
      replicas: 2
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen("http://127.0.0.1:8000/health")
      interval: 15s
      start_period: 60s

  worker:
    <<: *server
    command: celery --quiet -A sitwith.worker worker --concurrency 2
    # Niceness has no effect between containers. The default share is 1024.
    cpu_shares: 128

  beat:
    <<: *server
    command: celery --quiet -A sitwith.worker beat

  migrate:
    <<: *server
    command: alembic upgrade head
    depends_on:
      postgres:
        condition: service_healthy
    restart: "no"

  postgres:
    image: postgres:17
    environment:
      POSTGRES_USER: sitwith
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres_data:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username sitwith
      interval: 5s
    restart: unless-stopped

  redis:
    image: redis:7
    healthcheck:
      test: redis-cli ping
      interval: 5s
    restart: unless-stopped

volumes:
  caddy_data:
  postgres_data:
