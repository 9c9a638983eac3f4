import {
  createBusiness,
  createInvite,
  deleteBusiness,
  deleteMe,
  getMe,
  joinBusiness,
  listTeam,
  listTimeZones,
  login,
  logout,
  refreshTokens,
  register,
  removeMember,
  requestPasswordReset,
  resetPassword,
  updateBusiness,
  updateMe,
} from '@receptionist/contract';
import type { Area } from '../platform/area';
import { route } from '../platform/http/route';
import { onboard } from './business';
import { closeBusiness, deleteSignIn } from './deletion';
import { changeDetails } from './details';
import { eraseBusiness, eraseRecords } from './erasure';
import { issueInvite, redeemInvite } from './invites';
import { changeMe, readMe } from './me';
import { applyResetCode, sendResetCode } from './passwordReset';
import { checkPassword, createUser } from './passwords';
import { endSession, refreshSession, startSession } from './sessions';
import { providersOf } from './social/providers';
import { revocation } from './social/revocation';
import { socialRoutes } from './social/routes';
import { allowedReturnUrls } from './social/settings';
import { readTeam, removeStaff } from './team';
import { timeZonesIn } from './timeZones';

export const accounts: Area = {
  jobs: [eraseRecords, eraseBusiness, revocation],
  checkSettings(services) {
    providersOf(services);
    allowedReturnUrls(services);
  },
  routes: [
    ...socialRoutes,
    route(register, async ({ platform, body, newId }) => {
      await createUser(platform, newId, body);
      return startSession(platform, newId);
    }),
    route(login, async ({ platform, body, request }) =>
      startSession(platform, await checkPassword(platform, body, request.ip)),
    ),
    route(refreshTokens, ({ platform, body }) => refreshSession(platform, body.refreshToken)),
    route(logout, ({ platform, body }) => endSession(platform, body.refreshToken)),
    route(requestPasswordReset, ({ platform, body, request }) =>
      sendResetCode(platform, body, request.ip),
    ),
    route(resetPassword, async ({ platform, body, request }) =>
      startSession(platform, await applyResetCode(platform, body, request.ip)),
    ),
    route(listTimeZones, async ({ query }) => ({ items: timeZonesIn(query.language) })),
    route(getMe, ({ platform, user, membership }) => readMe(platform, { user, membership })),
    route(updateMe, async ({ platform, user, membership, body }) => {
      await changeMe(platform, { user, membership }, body);
      return readMe(platform, { user, membership });
    }),
    route(createBusiness, ({ platform, user, body, newId }) =>
      onboard(platform, newId, user.id, body),
    ),
    route(updateBusiness, ({ scope, body }) =>
      scope.write((writer) => changeDetails(writer, body)),
    ),
    route(deleteBusiness, ({ scope, body }) =>
      scope.write((writer) => closeBusiness(writer, body.name)),
    ),
    route(deleteMe, ({ platform, user, membership }) =>
      deleteSignIn(platform, { user, membership }),
    ),
    route(createInvite, ({ scope, newId }) => issueInvite(scope, newId)),
    route(joinBusiness, ({ platform, user, body, request }) =>
      redeemInvite(platform, user.id, body.code, request.ip),
    ),
    route(listTeam, ({ scope }) => readTeam(scope)),
    route(removeMember, ({ scope, params }) =>
      scope.write((writer) => removeStaff(writer, params.id)),
    ),
  ],
};
