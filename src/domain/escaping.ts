// The delimiters, `%` so that escaping is reversible, and everything outside printable ASCII,
// because QR readers guess the character set and a wrong guess would break the checksum.
const RESERVED_CHARACTER = /[*|;#%]|[^ -~]/gu;

/** Percent-escapes the UTF-8 bytes of each reserved character, in upper-case hex. */
export function escapeField(text: string): string {
  return text.replace(RESERVED_CHARACTER, (character) =>
    // encodeURIComponent treats `*` as unreserved.
    character === '*' ? '%2A' : encodeURIComponent(character),
  );
}

/** Returns null if `field` holds a malformed escape sequence. */
export function unescapeField(field: string): string | null {
  try {
    return decodeURIComponent(field);
  } catch {
    return null;
  }
}
