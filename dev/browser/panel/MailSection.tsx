import { useEffect, useState } from 'react';

import { TOOLS_URL } from '../addresses';

const LOOK_EVERY_MS = 1500;

interface Newest {
  readonly caption: string;
  readonly code?: string;
}

async function readNewest(): Promise<Newest> {
  try {
    const response = await fetch(`${TOOLS_URL}/mail`);
    const mails: { to: string; code: string | null }[] = await response.json();
    const mail = mails.find(({ code }) => code);
    if (mail?.code) return { caption: `Sign-in code for ${mail.to}`, code: mail.code };
    return { caption: 'The newest sign-in code will show here.' };
  } catch {
    return { caption: 'The mailbox does not answer.' };
  }
}

export function MailSection() {
  const [newest, setNewest] = useState<Newest>();

  useEffect(() => {
    const look = () => void readNewest().then(setNewest);
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section aria-label="Mailbox">
      <div className="row mail">
        <p className="field" role="status">
          {newest?.caption}
          {newest?.code && <strong className="code">{newest.code}</strong>}
        </p>
        <a className="button" href={TOOLS_URL} target="_blank" rel="noreferrer">
          Mailbox
        </a>
      </div>
    </section>
  );
}
