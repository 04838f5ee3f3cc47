# The image of the API, the worker and the scheduler. The build context is server/.
FROM python:3.11-slim-bookworm AS dependencies
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /srv/sitwith
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --no-interaction --compile

FROM python:3.11-slim-bookworm
RUN apt-get update \
  && apt-get install -y --no-install-recommends flite \
  && rm -rf /var/lib/apt/lists/* \
  && useradd --system --create-home sitwith
WORKDIR /srv/sitwith
COPY --from=dependencies /srv/sitwith/.venv .venv
COPY alembic.ini ./
COPY migrations migrations
COPY sitwith sitwith
ENV PATH=/srv/sitwith/.venv/bin:$PATH PYTHONUNBUFFERED=1
USER sitwith
EXPOSE 8000
# A frame between the protocol's 256 KB and this 1 MB gets an error event; a larger one closes the socket.
CMD ["uvicorn", "sitwith.main:app", "--host", "0.0.0.0", "--ws-max-size", "1048576", "--ws-per-message-deflate", "false"]
