FROM node:20-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /app

# The postinstall script applies patches/.
COPY package.json package-lock.json ./
COPY patches patches
RUN npm ci --omit=dev && npm cache clean --force

COPY tsconfig.json ./
COPY assets/brand assets/brand
COPY database database
COPY domain domain
COPY server server

USER node
EXPOSE 3000
# Node runs without npm in between, so that it receives SIGTERM.
CMD ["node", "--import", "tsx", "server/main.ts"]
