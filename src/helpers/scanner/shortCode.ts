export const SHORT_CODE_LENGTH = 8;

const NON_CROCKFORD_CHARACTER = /[^0-9A-HJKMNP-TV-Z]/u;

/** Applies Crockford's base32 rules: ignores case, spaces and hyphens, and reads O as 0, and I and L as 1. */
export function normaliseShortCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** Returns the first character of the normalised `code` that no code contains. */
export function findInvalidCharacter(code: string): string | undefined {
  return NON_CROCKFORD_CHARACTER.exec(code)?.[0];
}

export function isShortCode(code: string): boolean {
  return code.length === SHORT_CODE_LENGTH && findInvalidCharacter(code) === undefined;
}
