FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp
RUN npm install --global --prefix /opt/live-chat /tmp/live-chat-widget-*.tgz

FROM node:22-bookworm-slim
RUN apt-get update \
  && apt-get install --yes --no-install-recommends apertium cg3 \
    apertium-eng-spa apertium-fr-es apertium-es-pt apertium-spa-ita \
  && rm -rf /var/lib/apt/lists/* \
  && install --directory --owner node --mode 700 /data
COPY --from=build /opt/live-chat /usr/local
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data TEST_PURCHASES=false
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["live-chat-widget"]
CMD ["start"]
