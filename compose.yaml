# Set POSTGRES_PASSWORD (letters and digits), and PUBLIC_URL and SMTP_URL for a real shop, in .env.
services:
  chat:
    build: .
    init: true
    restart: unless-stopped
    # For the proxy on this machine that ends TLS.
    ports: ['127.0.0.1:3000:3000']
    env_file: .env
    environment:
      DATABASE_URL: postgres://chat:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/chat
    volumes: [files:/data]
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: chat
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username chat
      interval: 2s
      retries: 30

volumes:
  files:
  database:
