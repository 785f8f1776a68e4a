FROM rust:1.95-bookworm AS build
WORKDIR /build
COPY . .
RUN --mount=type=cache,target=/usr/local/cargo/registry \
    --mount=type=cache,target=/build/target \
    cargo build --release --locked && cp target/release/tallywell-server /usr/local/bin/

FROM debian:bookworm-slim
# The server reads the system's root certificates and time-zone rules.
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /usr/share/zoneinfo /usr/share/zoneinfo
COPY --from=build /usr/local/bin/tallywell-server /usr/local/bin/
RUN install --directory --owner=nobody /var/lib/tallywell/reports
USER nobody
ENV LISTEN_ADDRESS=0.0.0.0:8080 \
    REPORT_STORE_URL=file:///var/lib/tallywell/reports
EXPOSE 8080
ENTRYPOINT ["tallywell-server"]
CMD ["serve"]
