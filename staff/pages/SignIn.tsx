import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type SubmitEvent, useState } from 'react';

import { codeSchema, emailSchema, SIGN_IN_LIMITS } from '@/domain/signIn/signIn';
import common from '@/locales/en/common.json';

import { Failure } from '../ui/Failure';
import { Gate } from '../ui/Gate';
import { useSite } from '../useSite';

const { codeDigits } = SIGN_IN_LIMITS;

const FIELDS = {
  email: {
    label: 'Email',
    action: 'Send code',
    schema: emailSchema,
    problem: common.problems.emailInvalid,
    keypad: { inputMode: 'email', autoComplete: 'email' },
  },
  code: {
    label: `${codeDigits}-digit code`,
    action: 'Sign in',
    schema: codeSchema,
    problem: common.problems.codeInvalid.replace('{{codeDigits}}', String(codeDigits)),
    keypad: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  },
} as const;

interface AskProps {
  readonly field: keyof typeof FIELDS;
  send(answer: string): Promise<unknown>;
}

function Ask({ field, send }: AskProps): ReactElement {
  const { label, action, schema, problem, keypad } = FIELDS[field];
  const sending = useMutation({ mutationFn: (answer: string) => send(answer) });
  const [isInvalid, setInvalid] = useState(false);

  function submit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    const answer = schema.safeParse(new FormData(event.currentTarget).get(field));
    setInvalid(!answer.success);
    if (answer.success) sending.mutate(answer.data);
  }

  return (
    <form className="stack" onSubmit={submit}>
      <label className="field">
        {label}
        <input name={field} aria-invalid={isInvalid} autoCapitalize="none" autoFocus {...keypad} />
      </label>
      {isInvalid ? (
        <p role="alert" className="failure">
          {problem}
        </p>
      ) : (
        <Failure error={sending.error} />
      )}
      <button className="filled" disabled={sending.isPending}>
        {action}
      </button>
    </form>
  );
}

export function SignIn({ title, lead }: Readonly<Record<'title' | 'lead', string>>): ReactElement {
  const { auth } = useSite();
  const [email, setEmail] = useState<string | null>(null);

  if (email === null) {
    return (
      <Gate title={title}>
        <p className="second">{lead}</p>
        <Ask field="email" send={(typed) => auth.requestCode(typed).then(() => setEmail(typed))} />
      </Gate>
    );
  }
  return (
    <Gate key={email} title="Check your email">
      <p className="second">We have sent a code to {email}.</p>
      <Ask field="code" send={(code) => auth.signIn(email, code)} />
      <button className="plain" onClick={() => setEmail(null)}>
        Get a new code
      </button>
    </Gate>
  );
}
