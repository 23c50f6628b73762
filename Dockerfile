FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm prune --omit=dev --workspaces=false --ignore-scripts

FROM node:24-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
WORKDIR /opt/toyback
COPY --from=build /source/package.json ./
COPY --from=build /source/node_modules node_modules
COPY --from=build /source/dist dist
RUN ln -s /opt/toyback/dist/toyback.js /usr/local/bin/toyback && install -d -o node /data
USER node
VOLUME /data
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/api/ready').then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["toyback"]
CMD ["serve"]
