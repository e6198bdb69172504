// The emulator keeps the listeners of a closed page and evaluates them on every write, so each test
// would slow down all later ones. This module removes them with the message that the SDK uses.

function isListenRequest(url) {
  return url.pathname.endsWith('/Listen/channel');
}

/** Applies the `addTarget` and `removeTarget` messages of one POST to `channel`. */
function recordMessages(channel, url, postData) {
  const form = new URLSearchParams(postData);
  const messageCount = Number(form.get('count'));
  channel.nextRequestId = Number(url.searchParams.get('RID')) + 1;
  channel.nextOffset = Number(form.get('ofs')) + messageCount;
  for (let index = 0; index < messageCount; index += 1) {
    const { addTarget, removeTarget } = JSON.parse(form.get(`req${index}___data__`));
    if (addTarget) channel.targetIds.add(addTarget.targetId);
    else channel.targetIds.delete(removeTarget);
  }
}

async function removeTargets({ sessionUrl, nextRequestId, nextOffset, targetIds }) {
  if (!sessionUrl || targetIds.size === 0) return;
  const database = sessionUrl.searchParams.get('database');
  const form = new URLSearchParams({ count: targetIds.size, ofs: nextOffset });
  [...targetIds].forEach((removeTarget, index) =>
    form.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  const query = new URLSearchParams({
    VER: '8',
    database,
    SID: sessionUrl.searchParams.get('SID'),
    RID: nextRequestId,
    AID: '0',
  });
  await fetch(`${sessionUrl.origin}${sessionUrl.pathname}?${query}`, {
    method: 'POST',
    body: form,
  });
}

/** Returns a function that removes the listeners that the pages of `context` have left behind. */
export function trackFirestoreListeners(context) {
  const channels = [];
  context.on('response', (response) => {
    const request = response.request();
    const url = new URL(request.url());
    if (!isListenRequest(url) || url.searchParams.get('TYPE') === 'terminate') return;

    const frame = request.frame();
    const isHandshake = !url.searchParams.has('SID');
    if (isHandshake) channels.push({ frame, targetIds: new Set() });
    const channel = channels.findLast((other) => other.frame === frame);
    if (!isHandshake) channel.sessionUrl = url;
    if (request.postData()) recordMessages(channel, url, request.postData());
  });
  return () => Promise.all(channels.map(removeTargets));
}
