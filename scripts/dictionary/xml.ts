import { readFileSync } from "node:fs";

import { DomUtils, parseDocument } from "htmlparser2";

export type XmlElement = ReturnType<typeof DomUtils.getElementsByTagName>[number];

export function readElements(file: string, name: string): XmlElement[] {
  const document = parseDocument(readFileSync(file, "utf8"), { xmlMode: true });
  return DomUtils.getElementsByTagName(name, document);
}

export function elementsIn(parent: XmlElement, name: string): XmlElement[] {
  return DomUtils.getElementsByTagName(name, parent.children);
}

export function textsIn(parent: XmlElement, name: string): string[] {
  return elementsIn(parent, name).map((element) => DomUtils.textContent(element).trim());
}
