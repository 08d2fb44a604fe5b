import { isUtf8 } from 'node:buffer';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { MAX_IMPORT_BYTES } from '../../../../domain/import/importContracts';
import { ImportError } from '../importError';
import { readDelimitedText } from './readDelimitedText';
import { readJson } from './readJson';
import { readWorkbook } from './readWorkbook';
import type { ReadOptions, SourceTable } from './sourceTable';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** Recognises the format by content, since a phone's file picker may give no usable name or type. */
export async function readSource(bytes: Buffer, options: ReadOptions): Promise<SourceTable> {
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw new ImportError('fileTooLarge');
  }
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    return readWorkbook(bytes, options);
  }
  // A byte order mark, such as that of UTF-16, takes precedence over the encoding given here.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const isBinaryOrMarkup = text.includes('\0') || /^\s*(<[?!a-z]|%PDF)/i.test(text);
  if (isBinaryOrMarkup) {
    throw new ImportError('unreadableFile');
  }
  return /^\s*(\{|\[\s*[{[\]])/.test(text) ? readJson(text) : readDelimitedText(text, options);
}
