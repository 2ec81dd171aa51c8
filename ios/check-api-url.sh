# A build phase. It also stops a build whose settings file is missing, since
# react-native-config would then compile in the root .env.
if [ "$CONFIGURATION" = Debug ]; then
  file=.env.debug scheme='https?'
else
  file=.env.release scheme=https
fi
if ! grep -Eq "^API_URL=[\"']?$scheme://[^/ ]" "$SRCROOT/../$file"; then
  echo "error: Set API_URL in $file. A release needs an https:// address." >&2
  exit 1
fi
