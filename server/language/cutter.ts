/**
 * For analysing a stand-in of `text` that has one character for each of its own. Given the
 * stand-in's pieces in order, the returned function gives the same pieces as they were written.
 */
export function cutterOf(text: string): (piece: string) => string {
  const characters = Array.from(text);
  let end = 0;
  return (piece) => {
    const start = end;
    end += Array.from(piece).length;
    return characters.slice(start, end).join("");
  };
}
