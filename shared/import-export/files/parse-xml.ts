import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { decode } from 'html-entities';
import { Parser } from 'saxen';

import { ignoreProgress, type ReportProgress } from '../report-progress';

const CHUNK_LENGTH = 200_000;

interface XmlListeners {
  onOpenTag: (name: string, getAttribute: (attributeName: string) => string) => void;
  /** `text` is the content since the last opening tag. */
  onCloseTag?: (name: string, text: string) => void;
}

function removeNamespace(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function readAttribute(attributes: Record<string, string>, name: string): string {
  const key = Object.keys(attributes).find((candidate) => removeNamespace(candidate) === name);
  return decode(key && attributes[key], { level: 'xml' });
}

/** Calls the listeners for each element. Names have no namespace prefix. */
export async function parseXml(
  bytes: Uint8Array,
  { onOpenTag, onCloseTag }: XmlListeners,
  reportProgress: ReportProgress = ignoreProgress,
): Promise<void> {
  let text = '';
  const parser = new Parser()
    .on('openTag', (name, getAttributes) => {
      text = '';
      onOpenTag(removeNamespace(name), (key) => readAttribute(getAttributes(), key));
    })
    .on('text', (value) => (text += decode(value, { level: 'xml' })))
    .on('cdata', (value) => (text += value))
    .on('closeTag', (name) => onCloseTag?.(removeNamespace(name), text));

  const xml = legacyHookDecode(bytes);
  for (let start = 0; start < xml.length; start += CHUNK_LENGTH) {
    if (start > 0) await reportProgress(start / xml.length);
    parser.write(xml.slice(start, start + CHUNK_LENGTH));
  }
  parser.end();
}
