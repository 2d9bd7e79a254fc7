export const PUSH_PATH = '/push';
export const TOKEN_PREFIX = 'relay-';

/** The gateway posts to this address, and the token's app listens at it. */
export const relayUrl = (toolsUrl: string, token: string): string =>
  `${toolsUrl}${PUSH_PATH}/${encodeURIComponent(token)}`;
