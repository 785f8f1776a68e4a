#!/bin/sh
# An Xcode build phase. In a release build, it checks the server's address and
# turns off cleartext local networking, which only Metro and a dev server need.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

case "${TALLYWELL_API_URL:-}" in
  https://*) ;;
  *)
    echo "error: TALLYWELL_API_URL must be an https:// URL, but is '${TALLYWELL_API_URL:-}'"
    exit 1
    ;;
esac

/usr/libexec/PlistBuddy \
  -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
