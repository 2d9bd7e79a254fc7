import { type DocumentSnapshot, GrpcStatus } from 'firebase-admin/firestore';

const CHANGED_MEANWHILE: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/** Deletes a document unless it has been written since it was read. */
export async function deleteUnchanged({ ref, updateTime }: DocumentSnapshot): Promise<void> {
  try {
    await ref.delete({ lastUpdateTime: updateTime });
  } catch (error) {
    if (!CHANGED_MEANWHILE.includes((error as { code?: unknown }).code)) throw error;
  }
}
