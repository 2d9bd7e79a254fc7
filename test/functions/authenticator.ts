import { isoCBOR } from '@simplewebauthn/server/helpers';
import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';

import type { NewPasskey, PasskeyProof } from '@/domain/account/passkey';

type Cbor = Parameters<typeof isoCBOR.encode>[0];

const FLAGS = { present: 0x01, verified: 0x04, withKey: 0x40 };

const USUAL = {
  domain: 'voltflock.test',
  origin: 'https://voltflock.test',
  unlocked: true,
  counter: 0,
  aaguid: '00000000-0000-0000-0000-000000000000',
  format: 'none',
};
export type Quirks = Partial<typeof USUAL>;

const sha256 = (data: string | Buffer) => hash('sha256', data, 'buffer');
const encoded = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const decoded = (text = '') => new Uint8Array(Buffer.from(text, 'base64url'));
const cborOf = (...entries: [string | number, Cbor][]) => isoCBOR.encode(new Map(entries));

/** One passkey in software, which answers as a phone would. */
export function newAuthenticator(credentialId = encoded(randomBytes(16))) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  function answer(type: string, challenge: string, quirks: Quirks, flags = 0) {
    const { domain, origin, unlocked, counter } = { ...USUAL, ...quirks };
    const clientData = Buffer.from(JSON.stringify({ type, challenge, origin }));
    const state = Buffer.alloc(5, flags | FLAGS.present | (unlocked ? FLAGS.verified : 0));
    state.writeUInt32BE(counter, 1);
    const common = { challenge, credentialId, clientDataJSON: encoded(clientData) };
    return { common, clientData, head: Buffer.concat([sha256(domain), state]) };
  }

  return {
    credentialId,
    create({ challenge }: { challenge: string }, quirks: Quirks = {}): NewPasskey {
      const { aaguid, format } = { ...USUAL, ...quirks };
      const { common, head } = answer('webauthn.create', challenge, quirks, FLAGS.withKey);
      const { x, y } = publicKey.export({ format: 'jwk' });
      // In COSE: an elliptic key, for ES256, on P-256.
      const key = cborOf([1, 2], [3, -7], [-1, 1], [-2, decoded(x)], [-3, decoded(y)]);
      const model = Buffer.from(aaguid.replaceAll('-', ''), 'hex');
      const id = decoded(credentialId);
      const authData = Uint8Array.of(...head, ...model, 0, id.length, ...id, ...key);
      const attestation = cborOf(['fmt', format], ['attStmt', new Map()], ['authData', authData]);
      return { ...common, attestationObject: encoded(attestation) };
    },
    prove({ challenge }: { challenge: string }, quirks: Quirks = {}): PasskeyProof {
      const { common, clientData, head } = answer('webauthn.get', challenge, quirks);
      const signature = sign('sha256', Buffer.concat([head, sha256(clientData)]), privateKey);
      return { ...common, authenticatorData: encoded(head), signature: encoded(signature) };
    },
  };
}

export type Authenticator = ReturnType<typeof newAuthenticator>;
