/** An unsigned JWT. The name makes its payload use the characters that only base64url has. */
export function createIdToken(nonce) {
  const claims = { nonce, name: 'Zoë ???>>>' };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}
