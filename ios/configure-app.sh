#!/bin/bash
# The "Configure app" build phase: applies package.json and app.json to the built Info.plist.
set -euo pipefail

cd "$SRCROOT/.."
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

version=$("$NODE_BINARY" --print "require('./package.json').version")
build_number=$("$NODE_BINARY" --print "String(require('./app.json').buildNumber)")
plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "$build_number" "$info_plist"

if [[ "$CONFIGURATION" == Debug ]]; then
  # Metro and the local API use cleartext HTTP.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
else
  "$NODE_BINARY" --import tsx scripts/check-release-config.ts
fi
