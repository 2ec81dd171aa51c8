import {forbidden, unauthorised} from './problems.js';

const hasRole = role => user => user.role === role || 'wrong_role';

const isInGoodStanding = user =>
  (user.suspendedAt && 'account_suspended') ||
  (user.deletionRequestedAt && 'account_leaving') ||
  true;

const isApproved = user =>
  user.verificationStatus === 'approved' || 'designer_not_approved';

// Who may call a route, besides `anyone`. Each check gives true or its refusal.
const RULES = {
  anyAccount: [],
  member: [isInGoodStanding],
  customer: [isInGoodStanding, hasRole('customer')],
  designer: [isInGoodStanding, hasRole('designer')],
  approvedDesigner: [isInGoodStanding, hasRole('designer'), isApproved],
  moderator: [isInGoodStanding, hasRole('admin')],
};

export const isAccessRule = name => name === 'anyone' || name in RULES;

export const bearerToken = req =>
  /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

export function checkAccess(rule, user) {
  if (!user) {
    throw unauthorised('signed_out');
  }
  for (const check of RULES[rule]) {
    const verdict = check(user);
    if (verdict !== true) {
      throw forbidden(verdict);
    }
  }
  return user;
}
