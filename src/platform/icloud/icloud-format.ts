import * as v from 'valibot';

import type { SyncDocument, SyncManifest } from '@/services/sync-store';

const MANIFEST_KEY_PATTERN = /^writer\.([a-z0-9-]+)$/;

const RevisionSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const ManifestSchema = v.pipe(v.string(), v.parseJson(), v.object({ revisions: v.array(RevisionSchema) }));
const DocumentSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ revision: RevisionSchema, records: v.array(v.unknown()) }),
);

type DocumentContent = Pick<SyncDocument, 'revision' | 'records'>;

export function getManifestKey(writerId: string): string {
  return `writer.${writerId}`;
}

export function getWriterDirectory(writerId: string): string {
  return `/records/${writerId}`;
}

export function getDocumentPath(writerId: string, index: number): string {
  return `${getWriterDirectory(writerId)}/${index}.json`;
}

export function serializeManifest({ revisions }: SyncManifest): string {
  return JSON.stringify({ revisions });
}

export function serializeDocument({ revision, records }: DocumentContent): string {
  return JSON.stringify({ revision, records });
}

/** Returns the valid manifests among the `items` of the key-value store. */
export function parseManifests(items: Record<string, string>): SyncManifest[] {
  return Object.entries(items).flatMap(([key, value]) => {
    const writerId = MANIFEST_KEY_PATTERN.exec(key)?.[1];
    const result = v.safeParse(ManifestSchema, value);
    return writerId !== undefined && result.success ? [{ writerId, revisions: result.output.revisions }] : [];
  });
}

export function parseDocument(text: string): DocumentContent | null {
  const result = v.safeParse(DocumentSchema, text);
  return result.success ? result.output : null;
}
