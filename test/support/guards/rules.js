// A rule says which outsiders may make the very request that `by` makes, with
// her ids in it. All others must be refused.
const admitting =
  (...admits) =>
  (by, request) => ({by, admits, ...request});

const DESIGNERS = ['another designer', 'a pending designer'];
const MEMBERS = ['another customer', ...DESIGNERS];
const ACCOUNTS = [...MEMBERS, 'a suspended account'];

export const only = admitting();
export const anyCustomer = admitting('another customer');
export const anyApprovedDesigner = admitting('another designer');
export const anyDesigner = admitting(...DESIGNERS);
export const anyMember = admitting(...MEMBERS);
export const anyAccount = admitting(...ACCOUNTS);
export const anyone = admitting('a stranger', ...ACCOUNTS);
