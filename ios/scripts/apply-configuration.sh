#!/bin/sh
# Xcode build phase. A debug build may reach development servers over HTTP;
# a release build must have an https URL in each required setting.
set -eu

require_https_url() {
  case "$2" in
    https://?*) ;;
    *)
      echo "error: $1 must be an https URL, got '$2'" >&2
      exit 1
      ;;
  esac
}

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  require_https_url DAWNLEAF_API_URL "${DAWNLEAF_API_URL:-}"
  require_https_url DAWNLEAF_PRIVACY_URL "${DAWNLEAF_PRIVACY_URL:-}"
  require_https_url DAWNLEAF_TERMS_URL "${DAWNLEAF_TERMS_URL:-}"
fi
