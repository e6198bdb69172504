import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall, onRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';
import { buildAppleForwardUrl } from '@/lib/device/signIn/redirects';
import type { ServerContext, ServerServices } from './context';
import { handleCall } from './handleCall';
import { runScheduledJobs } from './scheduledJobs';
import { TRIGGER_HANDLERS } from './triggers';

/** The longest timeout that an event-driven function can have. */
const BACKGROUND_TIMEOUT_SECONDS = 540;

interface HeartwoodFunctions {
  api: HttpsFunction;
  /** Apple posts its sign-in response here, through a Hosting rewrite. */
  forwardAppleSignIn: HttpsFunction;
  triggers: Record<string, unknown>;
  runScheduledJobs: ScheduleFunction;
  /** For functions that an entry adds, such as a billing webhook that calls `changePlan`. */
  context: ServerContext;
}

export function createFunctions(services: ServerServices): HeartwoodFunctions {
  const app = initializeApp();
  const context: ServerContext = { ...services, firestore: getFirestore(app), auth: getAuth(app) };

  const triggers = Object.entries(TRIGGER_HANDLERS).map(([collectionName, handleChange]) => [
    collectionName,
    onDocumentWritten(
      {
        document: `${collectionName}/{id}`,
        retry: true,
        timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS,
      },
      (event) => event.data && handleChange(context, event.data),
    ),
  ]);

  return {
    api: onCall((request) => handleCall(context, request)),
    forwardAppleSignIn: onRequest((request, response) => {
      const location = buildAppleForwardUrl(request.path, request.body);
      if (location === null) response.sendStatus(404);
      else response.redirect(303, location);
    }),
    triggers: Object.fromEntries(triggers),
    runScheduledJobs: onSchedule(
      { schedule: '*/15 * * * *', timeZone: 'UTC', timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS },
      () => runScheduledJobs(context, Date.now()),
    ),
    context,
  };
}
