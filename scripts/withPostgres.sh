#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback, and removes that afterwards.
# Where PostgreSQL is missing, it installs Debian's package.
set -euo pipefail
[ $# -gt 0 ] || { echo "Usage: $0 COMMAND [ARGUMENT...]" >&2; exit 2; }

find_initdb() { find /usr/lib/postgresql -name initdb 2>/dev/null | sort -V | tail -n 1 | grep . || command -v initdb; }
if ! find_initdb >/dev/null; then
  command -v apt-get >/dev/null || { echo "Install PostgreSQL 15 or later, and put its initdb on PATH." >&2; exit 1; }
  sudo=$([ "$(id -u)" = 0 ] || echo sudo)
  $sudo apt-get update -qq >&2
  $sudo env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql >&2
fi
bin=$(dirname "$(find_initdb)")

folder=$(mktemp -d /tmp/coach-postgres.XXXXXX)
# PostgreSQL refuses to run as root.
postgres_do() { (cd "$folder" && if [ "$(id -u)" = 0 ]; then runuser -u nobody -- "$@"; else "$@"; fi); }
clean_up() {
  postgres_do "$bin/pg_ctl" -D data -m immediate stop >/dev/null 2>&1 || true
  rm -rf "$folder"
}
trap clean_up EXIT

password=$(node -p 'crypto.randomUUID()')
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(`${s.address().port}`); s.close(); })')
echo "$password" >"$folder/password"
[ "$(id -u)" != 0 ] || chown -R nobody "$folder"

# An ICU locale, like most real databases, does not sort bytewise. So a query that counts on that fails here.
postgres_do "$bin/initdb" -D data -U coach --pwfile=password -A scram-sha-256 -E UTF8 --no-sync \
  --locale=C --locale-provider=icu --icu-locale=en >/dev/null
postgres_do "$bin/pg_ctl" -D data -l log -w start \
  -o "-c listen_addresses=127.0.0.1 -c port=$port -c unix_socket_directories=''" >/dev/null ||
  { cat "$folder/log" >&2; exit 1; }

TEST_DATABASE_URL="postgres://coach:$password@127.0.0.1:$port/postgres" "$@"
