import { type DocumentSnapshot, GrpcStatus } from 'firebase-admin/firestore';

const CHANGED_MEANWHILE: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/** Whether a write went through. It did not if its document has changed or gone since it was read. */
export function unlessChanged(write: Promise<unknown>): Promise<boolean> {
  return write.then(
    () => true,
    (error: { code?: unknown }) =>
      CHANGED_MEANWHILE.includes(error.code) ? false : Promise.reject(error),
  );
}

export async function deleteUnchanged({ ref, updateTime }: DocumentSnapshot): Promise<void> {
  await unlessChanged(ref.delete({ lastUpdateTime: updateTime }));
}
