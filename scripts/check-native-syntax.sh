#!/bin/sh
# Parses the Kotlin and Swift sources without a compiler. Requires ktlint and ast-grep.
set -eu
cd "$(dirname "$0")/.."

ktlint --relative 'android/app/src/**/*.kt'
ast-grep scan ios/Dawnleaf --inline-rules '
id: swift-syntax
language: swift
severity: error
message: Swift syntax error
rule: {kind: ERROR}'
