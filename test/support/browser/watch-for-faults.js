// The browser logs every refusal and outage itself. A 500 is still a failure.
const BROWSER_NOISE =
  /^(Failed to load resource: (net::|.* status of (4\d\d|503))|WebSocket connection)/;

export function watchForFaults(page, faults) {
  page.on('pageerror', error => faults.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error' && !BROWSER_NOISE.test(message.text())) {
      faults.push(message.text());
    }
  });
  page.on('request', request => {
    if (/^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url())) {
      faults.push(`A request left this machine: ${request.url()}`);
    }
  });
}
