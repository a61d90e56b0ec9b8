import {
  issueClockToken,
  refreshAccess,
  revokeSession,
  sendCode,
  verifyCode,
} from '@heartnote/domain/contracts/auth';
import { SECOND } from '@heartnote/domain/durations';
import { SIGN_IN } from '@heartnote/domain/signIn';
import { networkOf } from '../../http/network';
import { DONE, type Route, route } from '../../http/route';
import { adoptGuestThread } from '../assistant/threads';
import { signInWithCode, textCode } from './codes';
import { endSession, grantClockToken, renewAccess } from './sessions';

export const authRoutes: Route[] = [
  route(sendCode, async (context, { body, request }) => {
    await textCode(context, body.phone, networkOf(request));
    return { phone: body.phone, resendInSeconds: SIGN_IN.resendAfter / SECOND };
  }),

  route(verifyCode, async (context, { body, request }) => {
    const signedIn = await signInWithCode(context, body);
    await adoptGuestThread(context.db, signedIn.user.id, request);
    return signedIn;
  }),

  route(refreshAccess, async (context, { body }) => ({
    accessToken: await renewAccess(context, body.refreshToken),
  })),

  route(revokeSession, async (context, { body }) => {
    await endSession(context, body.refreshToken);
    return DONE;
  }),

  route(issueClockToken, async (context, { caller }) => ({
    clockToken: await grantClockToken(context, caller.sessionId),
  })),
];
