import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type SubmitEvent, useState } from 'react';

import texts from '@/locales/en/deletion.json';

import { Failure } from '../ui/Failure';
import { Gate } from '../ui/Gate';
import { useSite, useVisitor, type Visitor } from '../useSite';
import { SignIn } from './SignIn';

function DeletionForm({ visitor, onDone }: { visitor: Visitor; onDone(): void }): ReactElement {
  const { auth, call } = useSite();
  const [eraseWords, setEraseWords] = useState(true);
  const [isSure, setSure] = useState(false);
  const deletion = useMutation({
    mutationFn: () => call('deleteAccount', { riderId: visitor.uid, eraseWords }),
    onSuccess() {
      onDone();
      return auth.signOut();
    },
  });

  function submit(event: SubmitEvent): void {
    event.preventDefault();
    deletion.mutate();
  }

  return (
    <form className="stack" onSubmit={submit}>
      {Object.values(texts.points).map(({ title, body }) => (
        <div key={title}>
          <h2>{title}</h2>
          <small>{body}</small>
        </div>
      ))}
      <label className="check">
        <input type="checkbox" checked={eraseWords} onChange={() => setEraseWords(!eraseWords)} />
        <span>
          {texts.words.title}
          <small>{eraseWords ? texts.words.erased : texts.words.kept}</small>
        </span>
      </label>
      <label className="check">
        <input type="checkbox" checked={isSure} onChange={() => setSure(!isSure)} />
        <span>
          Delete {visitor.email} for good
          <small>This can’t be undone.</small>
        </span>
      </label>
      <Failure error={deletion.error} />
      <button className="danger" disabled={!isSure || deletion.isPending}>
        {texts.action}
      </button>
      <button type="button" className="plain" onClick={auth.signOut}>
        Keep my account and sign out
      </button>
    </form>
  );
}

/** For riders who no longer have the app. */
export function DeleteAccount(): ReactElement {
  const visitor = useVisitor();
  const [isDone, setDone] = useState(false);

  if (isDone) {
    return (
      <Gate title={texts.done}>
        <p className="second">{texts.points.time.body}</p>
        <p className="second">To clear a phone too, remove the app from it.</p>
      </Gate>
    );
  }
  if (!visitor) {
    return (
      <SignIn
        title={texts.title}
        lead="Sign in with your account’s email. Nothing is deleted until you confirm."
      />
    );
  }
  return (
    <Gate title={texts.title}>
      <DeletionForm visitor={visitor} onDone={() => setDone(true)} />
    </Gate>
  );
}
