import type { Adapters } from "@/platform/adapters";
import type { SharingAdapter } from "@/platform/sharing";

import { HEALTH_KEY_PREFIX } from "./health/storage-keys";
import { Observable } from "./observable";
import { ServerCopy } from "./server-copy";
import {
  openSession,
  type Session,
  type SessionAdapters,
  type SessionCredentials,
} from "./session";
import { TaskQueue } from "./task-queue";

const CREDENTIALS_KEY = "v1.credentials";

type SessionState =
  | { status: "loading" }
  | { status: "signedOut" }
  | { status: "signedIn"; session: Session; isRestored: boolean };

interface SessionManagerAdapters extends SessionAdapters, Pick<Adapters, "secureStorage"> {
  sharing: Pick<SharingAdapter, "removeSharedFiles">;
}

/** Owns the one open session, which the screens and the background task share. */
export class SessionManager {
  readonly state = new Observable<SessionState>({ status: "loading" });
  private readonly transitions = new TaskQueue();

  constructor(private readonly adapters: SessionManagerAdapters) {}

  get session(): Session | null {
    const state = this.state.getValue();
    return state.status === "signedIn" ? state.session : null;
  }

  /** Opens the stored session on the first call, without the network. */
  restoreSession(): Promise<Session | null> {
    return this.transitions.runTask(async () => {
      if (this.state.getValue().status !== "loading") return this.session;

      const credentialsJson = await this.adapters.secureStorage.getItem(CREDENTIALS_KEY);
      if (credentialsJson === null) {
        this.state.setValue({ status: "signedOut" });
        return null;
      }
      const session = await this.openSession(JSON.parse(credentialsJson) as SessionCredentials);
      this.state.setValue({ status: "signedIn", session, isRestored: true });
      return session;
    });
  }

  startSession({ token, user }: SessionCredentials): Promise<Session> {
    return this.transitions.runTask(async () => {
      await this.adapters.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify({ token, user }));
      const session = await this.openSession({ token, user });
      // Waiting keeps the Garage from appearing empty. After a failure, the automatic sync retries.
      await session.syncRecords().catch(() => undefined);
      this.state.setValue({ status: "signedIn", session, isRestored: false });
      return session;
    });
  }

  /** Ends the session and removes all of the user's data from this device, pending mutations included. */
  clearSession(): Promise<void> {
    return this.endSession((session) => session.storage.removeEntries(""));
  }

  private openSession(credentials: SessionCredentials): Promise<Session> {
    // After a refused token, the outbox stays for the next sign-in of the same user.
    return openSession(this.adapters, credentials, () => void this.endSession());
  }

  private endSession(removeRemainingData?: (session: Session) => Promise<void>): Promise<void> {
    return this.transitions.runTask(async () => {
      const { session } = this;
      if (!session) return;
      await this.adapters.secureStorage.removeItem(CREDENTIALS_KEY);
      this.state.setValue({ status: "signedOut" });
      await session.close();
      await ServerCopy.remove(session.storage);
      await session.storage.removeEntries(HEALTH_KEY_PREFIX);
      await removeRemainingData?.(session);
      this.adapters.sharing.removeSharedFiles();
    });
  }
}
