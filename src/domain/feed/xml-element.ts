import { decodeXML } from "entities/decode";
import { XMLParser } from "fast-xml-parser";

const CDATA_START = "<![CDATA[";
const CDATA_END = "]]>";

/** fast-xml-parser's preserveOrder format: `{ [tagName]: children, ":@": attributes }`. */
export type XmlElement = { [tagName: string]: XmlElement[] | undefined } & {
  ":@"?: Record<string, string>;
  "#text"?: string;
};

// The children of an entry stay raw text; getElementText decodes only those that are read.
const parser = new XMLParser({
  preserveOrder: true,
  stopNodes: ["item.*", "entry.*"],
  ignoreAttributes: false,
  attributeNamePrefix: "",
  processEntities: false,
  parseTagValue: false,
  jPath: false,
});

/** Returns the top-level elements of `xml`, or none when it is malformed. */
export function parseElements(xml: string): XmlElement[] {
  try {
    return parser.parse(xml) as XmlElement[];
  } catch {
    return [];
  }
}

export function findElement(elements: XmlElement[], tagName: string): XmlElement | undefined {
  return elements.find((element) => element[tagName]);
}

/** Returns the children of the first `tagName` element. */
export function getChildren(elements: XmlElement[], tagName: string): XmlElement[] {
  return findElement(elements, tagName)?.[tagName] ?? [];
}

export function getAttribute(element: XmlElement | undefined, name: string): string {
  const value = element?.[":@"]?.[name];
  return value ? decodeXML(value) : "";
}

/** Returns the undecoded content of the first `tagName` element. */
export function getInnerXml(elements: XmlElement[], tagName: string): string {
  return getChildren(elements, tagName)[0]?.["#text"] ?? "";
}

/** Returns the content of the first `tagName` element, with entities decoded and CDATA unwrapped. */
export function getElementText(elements: XmlElement[], tagName: string): string {
  const xml = getInnerXml(elements, tagName);
  let text = "";
  let index = 0;
  while (index < xml.length) {
    const start = xml.indexOf(CDATA_START, index);
    const end = start === -1 ? -1 : xml.indexOf(CDATA_END, start);
    if (end === -1) break;
    text += decodeXML(xml.slice(index, start)) + xml.slice(start + CDATA_START.length, end);
    index = end + CDATA_END.length;
  }
  return (text + decodeXML(xml.slice(index))).trim();
}
