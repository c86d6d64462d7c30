import type { RecordType, SyncedRecord } from "@detent/domain/records";
import type { RecordChange, RecordReference, SyncResponse } from "@detent/domain/sync";

import type { UserStorage } from "./user-storage";

const CHUNK_KEY_PREFIX = "records/";
const POSITION_KEY = "sync-position";
/** Keeps a chunk of the largest valid records under Android's 2 MB limit for one value. */
const RECORDS_PER_CHUNK = 50;

/** hasMore is true from the first stored change of a sync until its last page is stored. */
type SyncPosition = Pick<SyncResponse, "cursor" | "latestEditedAt" | "hasMore">;

const INITIAL_POSITION: SyncPosition = { cursor: 0, latestEditedAt: null, hasMore: false };

interface Chunk {
  index: number;
  type: RecordType;
  records: SyncedRecord[];
}

/**
 * The server's records as this device last received them. A record stays in one chunk for life, so
 * a change rewrites one small value, and every chunk is valid whichever others were written.
 */
export class ServerCopy {
  private readonly chunksById = new Map<RecordType, Map<string, Chunk>>();
  private readonly unsavedChunks = new Set<Chunk>();

  private constructor(
    private readonly storage: UserStorage,
    readonly chunks: Chunk[],
    public position: SyncPosition,
  ) {}

  static async load(storage: UserStorage): Promise<ServerCopy> {
    const position = (await storage.readValue(POSITION_KEY)) as SyncPosition | null;
    const chunks = (await storage.readEntries(CHUNK_KEY_PREFIX)).map(({ value }) => value as Chunk);
    chunks.sort((left, right) => left.index - right.index);
    return new ServerCopy(storage, chunks, position ?? INITIAL_POSITION);
  }

  /** The cursor goes first, so that an interrupted removal leads to a full sync. */
  static async remove(storage: UserStorage): Promise<void> {
    await storage.removeValues([POSITION_KEY]);
    await storage.removeEntries(CHUNK_KEY_PREFIX);
  }

  findRecord({ type, id }: RecordReference): SyncedRecord | undefined {
    return this.getChunksById(type)
      .get(id)
      ?.records.find((record) => record.id === id);
  }

  /**
   * Stores latestEditedAt, then the records, then the cursor. After an interruption the page is read
   * again, and an edit of any record that was stored is still stamped later than its value.
   */
  async storeChanges(changes: readonly RecordChange[], position: SyncPosition): Promise<void> {
    const hasMore = this.position.hasMore || changes.length > 0;
    await this.storePosition({ ...position, cursor: this.position.cursor, hasMore });
    for (const change of changes) this.applyChange(change);
    for (const chunk of this.unsavedChunks) {
      await this.storage.writeValue(`${CHUNK_KEY_PREFIX}${chunk.index}`, chunk);
      this.unsavedChunks.delete(chunk);
    }
    await this.storePosition(position);
  }

  private async storePosition(position: SyncPosition): Promise<void> {
    const { cursor, latestEditedAt, hasMore } = this.position;
    const isUnchanged =
      position.cursor === cursor &&
      position.latestEditedAt === latestEditedAt &&
      position.hasMore === hasMore;
    if (isUnchanged) return;
    await this.storage.writeValue(POSITION_KEY, position);
    this.position = position;
  }

  private applyChange({ type, id, record }: RecordChange): void {
    const chunksById = this.getChunksById(type);
    if (!record && !chunksById.has(id)) return;

    const chunk = chunksById.get(id) ?? this.getChunkWithCapacity(type);
    chunk.records = chunk.records.filter((storedRecord) => storedRecord.id !== id);
    if (record) chunk.records.push(record);
    chunksById.set(id, chunk);
    this.unsavedChunks.add(chunk);
  }

  private getChunkWithCapacity(type: RecordType): Chunk {
    const lastChunk = this.chunks.findLast((chunk) => chunk.type === type);
    if (lastChunk && lastChunk.records.length < RECORDS_PER_CHUNK) return lastChunk;

    const newChunk = { index: (this.chunks.at(-1)?.index ?? -1) + 1, type, records: [] };
    this.chunks.push(newChunk);
    return newChunk;
  }

  /** Built on first use, because start-up does not need it. */
  private getChunksById(type: RecordType): Map<string, Chunk> {
    const existingMap = this.chunksById.get(type);
    if (existingMap) return existingMap;

    const chunksById = new Map<string, Chunk>();
    for (const chunk of this.chunks.filter((candidate) => candidate.type === type)) {
      for (const record of chunk.records) chunksById.set(record.id, chunk);
    }
    this.chunksById.set(type, chunksById);
    return chunksById;
  }
}
