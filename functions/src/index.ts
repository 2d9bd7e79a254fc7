import { onInit, setGlobalOptions } from 'firebase-functions';

import { createFunctions } from './createFunctions';
import { smtpMailer } from './mail/smtpMailer';
import { readSettings, SECRETS } from './settings';

setGlobalOptions({ secrets: SECRETS });

// Deploying loads this file without the secrets, so they are checked when an instance starts.
onInit(readSettings);

export = createFunctions({
  clock: Date,
  mailer: smtpMailer(() => readSettings().smtp),
  secrets: { signInKey: () => readSettings().signInKey },
});
