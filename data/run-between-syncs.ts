import type { Session } from "./session";

/**
 * For a request that changes records on the server. The sync before it sends the pending bikes,
 * rides and ratings, and the sync after it receives the result.
 */
export async function runBetweenSyncs<Result>(
  session: Session,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  await session.syncRecords();
  const result = await sendRequest();
  await session.syncRecords();
  return result;
}
