import {announce} from './announce.js';

const DENIED = 'dev:permissions-denied';

export const arePermissionsDenied = () =>
  localStorage.getItem(DENIED) === 'true';

export const denyPermissions = areDenied =>
  localStorage.setItem(DENIED, areDenied);

export const permissions = {
  ask: async () => !arePermissionsDenied(),
  openSettings: async () => announce('open settings'),
};
