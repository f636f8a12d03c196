#!/bin/bash
# Xcode's "Bundle React Native code and images" phase. A debug build loads from Metro instead.
set -e

export PROJECT_ROOT="$(cd "$PROJECT_DIR/.." && pwd)"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli')")"
export BUNDLE_COMMAND=export:embed
if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  # Not in CONFIGURATION_BUILD_DIR, where React Native deletes a draft of the same name.
  export SOURCEMAP_FILE="${SOURCEMAP_FILE:-$PROJECT_DIR/build/main.jsbundle.map}"
  mkdir -p "$(dirname "$SOURCEMAP_FILE")"
fi

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
