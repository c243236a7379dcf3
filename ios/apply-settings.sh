#!/bin/bash
# An Xcode build phase. Completes the built Info.plist, and fails a release build that lacks a setting.
set -euo pipefail
cd "$SRCROOT/.."

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
entry_module=$(cat "$PODS_ROOT/entry-module.txt")

apply_version() {
  plutil -replace CFBundleShortVersionString -string "$(plutil -extract version raw -o - app.json)" "$plist_path"
  plutil -replace CFBundleVersion -string "$(plutil -extract buildNumber raw -o - app.json)" "$plist_path"
}

apply_debug_settings() {
  plutil -replace DoiraEntryModule -string "$entry_module" "$plist_path"
  # Metro and the emulators serve plain HTTP.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
}

check_release_settings() {
  if [ "$entry_module" != index ]; then
    echo "error: The pods were installed for $entry_module. Run pod install without DOIRA_DEV_ENTRY."
    exit 1
  fi
  local env_path="${ENVFILE:-.env}"
  for setting_name in $(grep -oE '^[A-Z_]+' .env.example); do
    if ! grep -qsE "^$setting_name=.+" "$env_path"; then
      echo "error: Missing setting $setting_name in $env_path"
      exit 1
    fi
  done
}

apply_version
if [ "$CONFIGURATION" = Debug ]; then
  apply_debug_settings
else
  check_release_settings
fi
