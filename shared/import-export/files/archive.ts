import { unzipSync } from 'fflate';
import { Decompress } from 'fzstd';

import { ImportError, MAX_INFLATED_BYTES } from '../import-error';
import type { ReportProgress } from '../report-progress';

/** Bit 0 of this byte of a ZIP file is set if its first entry is encrypted. */
const FLAGS_OFFSET = 6;
const ZSTD_CHUNK_BYTES = 100_000;

export interface Archive {
  entryNames: string[];
  /** Throws `ImportError` once the inflated entries exceed `MAX_INFLATED_BYTES` together. */
  inflateEntry: (name: string) => Uint8Array;
}

/** Reads the directory of a ZIP file, and inflates nothing. */
export function openArchive(bytes: Uint8Array): Archive {
  if ((bytes[FLAGS_OFFSET] ?? 0) & 1) throw new ImportError('encrypted_archive');
  const entryNames: string[] = [];
  unzipSync(bytes, {
    filter(entry) {
      entryNames.push(entry.name);
      return false;
    },
  });

  let inflatedByteCount = 0;
  function inflateEntry(name: string): Uint8Array {
    const { [name]: content } = unzipSync(bytes, {
      filter(entry) {
        if (entry.name !== name) return false;
        inflatedByteCount += Math.max(entry.size, entry.originalSize);
        if (inflatedByteCount > MAX_INFLATED_BYTES) throw new ImportError('content_too_large');
        return true;
      },
    });
    if (!content) throw new Error(`The archive has no entry named "${name}"`);
    return content;
  }

  return { entryNames, inflateEntry };
}

/** A Zstandard stream need not declare its size, so the limit is checked as it inflates. */
export async function inflateZstd(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const blocks: { offset: number; content: Uint8Array }[] = [];
  let byteCount = 0;
  const stream = new Decompress((content) => {
    blocks.push({ offset: byteCount, content });
    byteCount += content.length;
    if (byteCount > MAX_INFLATED_BYTES) throw new ImportError('content_too_large');
  });
  for (let start = 0; start < bytes.length; start += ZSTD_CHUNK_BYTES) {
    if (start > 0) await reportProgress(start / bytes.length);
    const end = start + ZSTD_CHUNK_BYTES;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
  }

  const output = new Uint8Array(byteCount);
  for (const { offset, content } of blocks) output.set(content, offset);
  return output;
}
