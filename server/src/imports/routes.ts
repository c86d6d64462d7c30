import { deleteHealthWorkoutsEndpoint } from "@detent/domain/api";
import { idSchema } from "@detent/domain/records";
import { array, object } from "yup";

import type { AppDependencies } from "../dependencies.ts";
import type { Router } from "../http/router.ts";
import { writeRecords } from "../records/record-writer.ts";
import { storeImportBatch } from "./store-imports.ts";

const MAX_DELETED_WORKOUT_COUNT = 10_000;

const deletionsSchema = object({
  externalIds: array(idSchema).max(MAX_DELETED_WORKOUT_COUNT).defined(),
});

export function addImportRoutes(router: Router, { database }: AppDependencies): void {
  router.addUserEndpoint(
    deleteHealthWorkoutsEndpoint,
    deletionsSchema,
    async ({ body, userId }) => {
      await writeRecords(database, userId, (writer) =>
        storeImportBatch(
          writer,
          { source: "health", activities: [], deletedExternalIds: body.externalIds },
          [],
        ),
      );
      return {};
    },
  );
}
