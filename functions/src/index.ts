import { onInit, setGlobalOptions } from 'firebase-functions';

import { createFunctions } from './createFunctions';
import { smtpMailer } from './mail/smtpMailer';
import { bucketVault } from './media/bucketVault';
import { readSettings, SECRETS } from './settings';

setGlobalOptions({ secrets: SECRETS });

// Deploying loads this file without the secrets, so they are checked when an instance starts.
onInit(readSettings);

export = createFunctions({
  clock: Date,
  mailer: smtpMailer(() => readSettings().smtp),
  vault: bucketVault(() => readSettings().bucket, Date),
  secrets: { signInKey: () => readSettings().signInKey },
  relyingParty: () => readSettings().relyingParty,
});
