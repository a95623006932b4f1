# Build from the repository root: docker build --file server/Dockerfile --tag wordlark-server .
FROM node:20-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
COPY server/package.json server/
# --ignore-scripts: the root postinstall script patches Expo and builds the dictionary, which only the app needs.
# --legacy-peer-deps: expo-sqlite is an optional peer of drizzle-orm, and would install all of Expo.
RUN npm ci --workspace server --ignore-scripts --legacy-peer-deps
COPY data data
COPY shared shared
COPY server server
RUN npm run build:server

FROM node:20-slim
WORKDIR /app
ENV NODE_ENV=production PORT=8787
COPY --from=build /app/server/dist server/dist
COPY server/migrations server/migrations
COPY server/prompts server/prompts
COPY docs/privacy.md docs/terms.md docs/
USER node
EXPOSE 8787
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "server/dist/main.js"]
