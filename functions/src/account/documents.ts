export interface AccountDocuments {
  passkeys: { userId: string };
  passkeyChallenges: { userId: string | null };
  feedback: { id: string; userId: string; topic: string; message: string; createdAt: number };
}
