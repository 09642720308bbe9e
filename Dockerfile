FROM node:24-trixie-slim AS build
WORKDIR /source
ENV NODE_ENV=production ONNXRUNTIME_NODE_INSTALL=skip
COPY . .
RUN --mount=type=cache,target=/root/.npm npm ci
RUN npm run build

FROM node:24-trixie-slim
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
# A new named volume takes its owner from the directory that it is mounted on.
RUN install --directory --owner=node --group=node /data
COPY --from=build /source/dist .
USER node
VOLUME /data
EXPOSE 3000
# The start period allows for migrations.
HEALTHCHECK --interval=10s --timeout=10s --start-period=5m \
  CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "main.js"]
