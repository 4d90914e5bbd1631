import { ImportError } from './ImportError';
import type { Task } from './task';

export const UNSUPPORTED_FILE_MESSAGE =
  'This isn’t a kind of file that Waylight reads. Choose a calendar, a CSV table, a Loop export or a Waylight backup.';

const ENCODING_MESSAGE =
  'This file isn’t UTF-8 text. In a spreadsheet, choose Save As and “CSV UTF-8”; in a text editor, save it with UTF-8 encoding.';

/** On phones `TextDecoder` is JavaScript, and decodes this many bytes in about 10 ms. */
const CHUNK_BYTE_COUNT = 64_000;

const TAB_BYTE = 0x09;
const UTF_16_BYTE_ORDER_MARKS = ['255,254', '254,255'];

/** UTF-16 without a byte order mark can be valid UTF-8, in which NUL separates the letters. */
const UTF_16_PATTERN = /\0[^\0]\0/;

/** NUL padding, and the end-of-file mark that `copy` appends on Windows. */
const PADDING = /\0|\cZ/g;

/** Text in another encoding can be saved again, whereas a file with control bytes is not text. */
function createDecodingError(bytes: Uint8Array): ImportError {
  const isText =
    UTF_16_BYTE_ORDER_MARKS.includes(bytes.subarray(0, 2).join()) ||
    bytes.subarray(0, CHUNK_BYTE_COUNT).every((byte) => byte === 0 || byte >= TAB_BYTE);
  return new ImportError(isText ? ENCODING_MESSAGE : UNSUPPORTED_FILE_MESSAGE);
}

/** Decodes UTF-8, and converts line endings to LF. */
export function* decodeChunks(bytes: Uint8Array): Generator<{ text: string; progress: number }> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let pendingReturn = '';

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const end = offset + CHUNK_BYTE_COUNT;
    const hasMore = end < bytes.length;
    let text = pendingReturn;
    try {
      text += decoder.decode(bytes.subarray(offset, end), { stream: hasMore });
    } catch {
      throw createDecodingError(bytes);
    }
    if (UTF_16_PATTERN.test(text)) throw createDecodingError(bytes);

    // A CRLF can span two chunks.
    pendingReturn = hasMore && text.endsWith('\r') ? '\r' : '';
    const chunk = text.replace(PADDING, '').replace(/\r+\n?/g, '\n');
    yield { text: pendingReturn ? chunk.slice(0, -1) : chunk, progress: offset / bytes.length };
  }
}

export function* readText(bytes: Uint8Array): Task<string> {
  const chunks: string[] = [];
  for (const { text, progress } of decodeChunks(bytes)) {
    chunks.push(text);
    yield progress;
  }
  return chunks.join('');
}
