const HONORIFICS =
  /^(?:(?:dr|prof|professor|a\/prof|assoc|associate|adj|adjunct|clinical|emeritus|mr|mrs|ms|miss|mx|sir|dame)(?:\.\s*|\s+))+/i;

export function removeHonorifics(name: string): string {
  return name.trim().replace(HONORIFICS, '');
}

/** Returns the first letters of the first two words of `name`, ignoring honorifics and `&`. */
export function getInitials(name: string): string {
  const words = removeHonorifics(name)
    .split(/[\s&+]+/)
    .slice(0, 2);
  return words
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

export function formatFullName({ firstName, lastName }: { firstName: string; lastName: string }): string {
  return `${firstName} ${lastName}`;
}
