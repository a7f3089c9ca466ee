#!/bin/sh
# Xcode build phase. Lets a debug build reach Metro and a development server
# over HTTP. A release build has no App Transport Security exception.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
