const REDACTED = '[redacted]';

const SECRET_KEY = /(token|email|authorization|cookies?|query)$|^(badge|checkIn)?code$/i;

const SECRET_PATTERNS = {
  queryString: /(?<=\S)\?[^\s"'=]+=[^\s"']*/g,
  badgePathSegment: /(?<=\/badges\/)[^\s"']+/g,
  badgeToken: /cuspid_[\w-]+/g,
  bearerToken: /(?<=Bearer )[^\s"']+/gi,
  jsonWebToken: /eyJ[\w-]+\.[\w.-]+/g,
  // The length limits keep the search linear in long text.
  email: /[^\s"<>/:,;@]{1,64}(@|%40)[^\s"<>/:,;@]{1,255}\.[a-z]{2,}/gi,
  // The lookbehind keeps the column of a stack frame and the fraction of a timestamp.
  signInCode: /(?<!\d[:.])\b\d{3} ?\d{3}\b/g,
};

export function redactText(text: string): string {
  return Object.values(SECRET_PATTERNS).reduce((result, pattern) => result.replace(pattern, REDACTED), text);
}

/** Returns a copy of the JSON value `payload` with no token, sign-in code or email address. */
export function redactSecrets<Payload extends object>(payload: Payload): Payload {
  return JSON.parse(JSON.stringify(payload), (key, value) => {
    if (SECRET_KEY.test(key) && typeof value !== 'number') return REDACTED;
    return typeof value === 'string' ? redactText(value) : value;
  });
}
