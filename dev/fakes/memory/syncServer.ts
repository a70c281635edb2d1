import { v7 as createId } from 'uuid';
import { COLLECTION_NAMES, type Fields } from '../../../src/domain/entities';
import type { CollectionName, Mutation, PushResponse } from '../../../src/generated/api';

interface Row {
  collection: CollectionName;
  revision: number;
  /** Null once deleted. */
  entity: Record<string, unknown> | null;
}

/** Stores whatever it is sent, with none of the real server's rules. */
export class FakeSyncServer {
  /** Return a code to reject a mutation. */
  findRejectionCode: (mutation: Mutation) => string | null = () => null;
  private readonly rows = new Map<string, Row>();
  private revision = 0;

  /** Stores an entity as another device would, and returns its id. */
  addEntity<Name extends CollectionName>(collection: Name, fields: Fields<Name>): string {
    const entityId = createId();
    const updatedAt = new Date().toISOString();
    this.store({ id: createId(), collection, entityId, operation: 'upsert', updatedAt, fields });
    return entityId;
  }

  listEntities(collection: CollectionName, cursor = 0): Record<string, unknown>[] {
    return [...this.rows.values()].flatMap((row) =>
      row.collection === collection && row.revision > cursor && row.entity ? [row.entity] : [],
    );
  }

  push(mutations: Mutation[]): PushResponse {
    const results = mutations.map((mutation) => {
      const code = this.findRejectionCode(mutation);
      if (!code) this.store(mutation);
      const status = code ? ('rejected' as const) : ('applied' as const);
      return { id: mutation.id, status, code, fieldErrors: {} };
    });
    return { results, revision: this.revision, syncEpoch: 'epoch' };
  }

  pull(cursor: number): object {
    const tables = COLLECTION_NAMES.map((name) => [name, this.listEntities(name, cursor)]);
    const deletions = [...this.rows]
      .filter(([, row]) => row.entity === null && row.revision > cursor)
      .map(([entityId, { collection }]) => ({ collection, entityId }));
    const position = { cursor: this.revision, hasMore: false, syncEpoch: 'epoch' };
    return { ...Object.fromEntries(tables), deletions, ...position };
  }

  private store({ collection, entityId, operation, updatedAt, fields }: Mutation): void {
    const created = { id: entityId, createdAt: updatedAt };
    const stored =
      this.rows.get(entityId)?.entity ??
      (collection === 'children' ? { ...created, archivedAt: null } : created);
    const entity = operation === 'delete' ? null : { ...stored, ...fields, updatedAt };
    this.rows.set(entityId, { collection, revision: ++this.revision, entity });
  }
}
