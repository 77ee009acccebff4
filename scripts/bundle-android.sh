#!/usr/bin/env bash
# Runs the steps of an Android release build that need only Node: codegen, Metro and hermesc.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/android
bundle_file=$output_directory/index.android.bundle
bytecode_file=$output_directory/index.android.hbc
schema_file=$output_directory/codegen/schema.json

case "$(uname -sm)" in
  'Linux x86_64') hermesc_directory=linux64-bin ;;
  Darwin*) hermesc_directory=osx-bin ;;
  MINGW*) hermesc_directory=win64-bin ;;
  *)
    echo "hermes-compiler has no hermesc binary for $(uname -sm)." >&2
    exit 1
    ;;
esac

read_codegen_option() {
  node --print "require('./package.json').codegenConfig.$1"
}

rm -rf "$output_directory"
mkdir -p "$output_directory/codegen"

# React Native's Gradle plugin runs the same two codegen commands.
node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js \
  --platform android "$schema_file" "$(read_codegen_option jsSrcsDir)"
node node_modules/react-native/scripts/generate-specs-cli.js \
  --platform android \
  --schemaPath "$schema_file" \
  --outputDir "$output_directory/codegen" \
  --libraryName "$(read_codegen_option name)" \
  --javaPackageName "$(read_codegen_option android.javaPackageName)"

npx react-native bundle \
  --platform android \
  --dev false \
  --minify false \
  --entry-file index.js \
  --bundle-output "$bundle_file" \
  --assets-dest "$output_directory/res"

"node_modules/hermes-compiler/hermesc/$hermesc_directory/hermesc" \
  -w -O -emit-binary -out "$bytecode_file" "$bundle_file"

echo "Wrote $bytecode_file and $output_directory/codegen."
