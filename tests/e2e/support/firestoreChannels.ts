/**
 * A closed page never ends its Firestore channels. The emulator keeps queueing every write for them,
 * which delays the listeners of later tests. The returned function ends the channels of `context`.
 */
export function trackFirestoreChannels(context) {
  const urlsBySessionId = new Map();
  context.on('request', (request) => {
    const url = new URL(request.url());
    const sessionId = url.searchParams.get('SID');
    if (sessionId && url.pathname.endsWith('/channel')) urlsBySessionId.set(sessionId, url);
  });

  return async function terminateChannels() {
    for (const [sessionId, url] of urlsBySessionId) {
      const parameters = {
        VER: '8',
        database: url.searchParams.get('database'),
        SID: sessionId,
        RID: '0',
        TYPE: 'terminate',
      };
      await fetch(`${url.origin}${url.pathname}?${new URLSearchParams(parameters)}`, {
        method: 'POST',
      });
    }
  };
}
