import { useState } from 'react';

/** Runs actions, and gives a line to show while the last one has failed. */
export function useAttempt() {
  const [message, setMessage] = useState<string>();
  const attempt = async (action: () => void | Promise<void>): Promise<void> => {
    setMessage(undefined);
    try {
      await action();
    } catch (error) {
      setMessage(error instanceof Error ? error.message : String(error));
    }
  };
  const problem = message && (
    <p role="alert" className="problem">
      {message}
    </p>
  );
  return { attempt, problem };
}
