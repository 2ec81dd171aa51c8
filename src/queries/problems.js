// Every failure reaches the app as the server's problem: {status, code, ...}.
export const OFFLINE = {status: 0, code: 'offline'};

// An answer that is not one of ours came from a proxy or a captive portal.
export const problemFrom = body => (body?.code ? body : OFFLINE);

export const isAccountHold = ({code}) =>
  ['account_suspended', 'account_leaving'].includes(code);

// Whether trying the same request later could work.
export const isPassing = ({status}) =>
  !status || status === 429 || status >= 500;
