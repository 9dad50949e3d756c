#!/usr/bin/env bash
# Maps the API and Metro ports of every attached emulator and phone to this computer's localhost.
set -euo pipefail
PATH="$PATH${ANDROID_HOME:+:$ANDROID_HOME/platform-tools}"

serials=$(adb devices | awk '$2 == "device" {print $1}')
if [[ -z $serials ]]; then
  echo 'adb lists no authorised device. Start an emulator, or allow USB debugging on the phone.' >&2
  exit 1
fi

for serial in $serials; do
  for port in "${API_PORT:-8000}" 8081; do
    adb -s "$serial" reverse "tcp:$port" "tcp:$port" >/dev/null
    echo "$serial: localhost:$port reaches this computer"
  done
done
