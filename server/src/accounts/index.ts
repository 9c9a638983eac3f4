import {
  createBusiness,
  createInvite,
  getMe,
  joinBusiness,
  listTeam,
  login,
  logout,
  refreshTokens,
  register,
  removeMember,
  updateBusiness,
  updateMe,
} from '@receptionist/contract';
import type { Area } from '../platform/area';
import { route } from '../platform/http/route';
import { onboard } from './business';
import { changeDetails } from './details';
import { issueInvite, redeemInvite } from './invites';
import { changeMe, readMe } from './me';
import { checkPassword, createUser } from './passwords';
import { endSession, refreshSession, startSession } from './sessions';
import { readTeam, removeStaff } from './team';

export const accounts: Area = {
  routes: [
    route(register, async ({ platform, body, newId }) => {
      await createUser(platform, newId, body);
      return startSession(platform, newId);
    }),
    route(login, async ({ platform, body, request }) =>
      startSession(platform, await checkPassword(platform, body, request.ip)),
    ),
    route(refreshTokens, ({ platform, body }) => refreshSession(platform, body.refreshToken)),
    route(logout, ({ platform, body }) => endSession(platform, body.refreshToken)),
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
