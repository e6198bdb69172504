import { createIdToken } from '../../lib/device/signIn/createIdToken';

export const SIGN_IN_WITH_IDP_PATTERN = /accounts:signInWithIdp/;

function renderGooglePage({ redirect_uri: redirectUri, state, nonce }) {
  return `
    <a role="button" href="${redirectUri}#state=${state}&id_token=${createIdToken(nonce)}">Allow</a>
    <a role="button" href="${redirectUri}#state=${state}&error=access_denied">Deny</a>`;
}

function renderApplePage({ redirect_uri: redirectUri, state, nonce }) {
  return `
    <form method="post" action="${redirectUri}">
      <input type="hidden" name="state" value="${state}">
      <button name="id_token" value="${createIdToken(nonce)}">Allow</button>
      <button name="error" value="user_cancelled_authorize">Deny</button>
    </form>`;
}

function createPageHandler(renderPage) {
  return (route) => {
    const params = Object.fromEntries(new URL(route.request().url()).searchParams);
    return route.fulfill({ contentType: 'text/html', body: renderPage(params) });
  };
}

/** Answers for Google's and Apple's pages, and for a Firebase Auth that refuses every token. */
export async function mockProviders(context) {
  await context.route('https://accounts.google.com/o/**', createPageHandler(renderGooglePage));
  await context.route('https://appleid.apple.com/auth/**', createPageHandler(renderApplePage));
  await context.route(SIGN_IN_WITH_IDP_PATTERN, (route) =>
    route.fulfill({ status: 400, json: { error: { message: 'INVALID_IDP_RESPONSE' } } }),
  );
}
