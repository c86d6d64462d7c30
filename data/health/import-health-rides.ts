import type { Adapters } from "@/platform/adapters";

import type { Session } from "../session";

export async function importHealthRides(session: Session, adapters: Adapters): Promise<void> {}
