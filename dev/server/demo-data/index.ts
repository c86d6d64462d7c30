import type { AppDependencies } from "@/server/src/dependencies";

export async function seedDemoUser(dependencies: AppDependencies): Promise<void> {}
