import type { Adapters } from "@/platform/adapters";

import type { Session } from "../session";

export async function refreshReminders(session: Session, adapters: Adapters): Promise<void> {}
