#!/bin/sh
# Xcode build phase. Fails the build when a TORENWACHT_* setting is unusable.
set -eu

api_url="${TORENWACHT_API_URL:-}"
mapbox_token="${TORENWACHT_MAPBOX_TOKEN:-}"

if [ "$CONFIGURATION" != Debug ] && ! echo "$api_url" | grep -Eq '^https://[^[:space:]]+$'; then
  echo "error: A release build needs an https:// address in TORENWACHT_API_URL, received \"$api_url\"" >&2
  exit 1
fi

case "$mapbox_token" in
  '' | pk.*) ;;
  *)
    echo 'error: TORENWACHT_MAPBOX_TOKEN must be a public token, which starts with "pk."' >&2
    exit 1
    ;;
esac
