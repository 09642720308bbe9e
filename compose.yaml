# docs/compose.md explains installing, backing up and upgrading. The settings are in .env.
name: inventory

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging:
    driver: local

services:
  app:
    <<: *service
    build: .
    init: true
    cap_drop: [ALL]
    # A receipt that is being read may take 180 s.
    stop_grace_period: 200s
    env_file: .env
    environment:
      DATABASE_URL: postgres://inventory:${DATABASE_PASSWORD:?Set it in .env}@database:5432/inventory
      JWT_SECRET: ${JWT_SECRET:?Set it in .env}
      MAIL_FROM: ${MAIL_FROM:?Set it in .env}
      PUBLIC_URL: https://${DOMAIN:?Set it in .env}
      SMTP_URL: ${SMTP_URL:?Set it in .env}
      # Caddy's private address can change. Trusting the range is safe only while this service publishes no port.
      TRUSTED_PROXIES: uniquelocal
    volumes:
      - app-data:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    <<: *service
    image: postgres:18
    shm_size: 256mb
    stop_grace_period: 60s
    environment:
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD}
    configs:
      - source: create-database
        target: /docker-entrypoint-initdb.d/create-database.sql
    volumes:
      - database:/var/lib/postgresql
    healthcheck:
      # During the first initialization, a temporary server answers on the Unix socket but not on TCP.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=inventory]
      interval: 5s
      start_period: 1m

  caddy:
    <<: *service
    image: caddy:2
    ports: ['80:80', '443:443', '443:443/udp']
    configs:
      - source: caddyfile
        target: /etc/caddy/Caddyfile
    volumes:
      - certificates:/data

configs:
  create-database:
    content: |
      \getenv password POSTGRES_PASSWORD
      create role inventory login createrole password :'password';
      create database inventory owner inventory encoding 'UTF8' template template0;
      revoke connect on database inventory from public;
      -- The app knows that password, so the superuser may connect only from inside this container.
      alter role postgres password null;
  caddyfile:
    content: |
      ${DOMAIN} {
        reverse_proxy app:3000 {
          # Requests wait while the app restarts.
          lb_try_duration 15s
        }
      }

volumes:
  app-data:
  certificates:
  database:
