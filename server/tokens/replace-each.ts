/** `String.replace` with a global pattern, for replacements that have to be looked up. */
export async function replaceEach(
  text: string,
  pattern: RegExp,
  replacement: (match: RegExpExecArray) => Promise<string>
): Promise<string> {
  const replacements = await Promise.all(Array.from(text.matchAll(pattern), replacement));
  let next = 0;
  return text.replace(pattern, (match) => replacements[next++] ?? match);
}
