export function readApiUrl(setting, {isRelease}) {
  const address = isRelease ? /^https:\/\/[^/\s]/ : /^https?:\/\/[^/\s]/;
  if (!address.test(setting)) {
    throw new Error(
      isRelease
        ? 'Set API_URL in .env.release to an https:// address.'
        : 'Set API_URL in .env.debug, and build the app again.',
    );
  }
  return setting.replace(/[/\s]+$/, '');
}
