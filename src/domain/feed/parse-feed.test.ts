import * as fc from "fast-check";

import { FetchError } from "@/models/fetch-error";
import { buildNumberedTitles, buildRss, wrapInRss } from "@test/builders";

import { parseFeed } from "./parse-feed";

const FEED_URL = "https://example.com/feed";
const LINK = "<link>https://example.com/1</link>";

const parseEntries = (body: string) => [...parseFeed(body, FEED_URL)].flat();
const parseTitles = (body: string) => parseEntries(body).map(({ title }) => title);
const parseItem = (fieldsXml: string) => parseEntries(wrapInRss(`<item>${fieldsXml}</item>`))[0];
const parseKettle = (fieldsXml: string) => parseItem(`<title>Kettle</title>${LINK}${fieldsXml}`);
const parseDescription = (html: string) =>
  parseKettle(`<description><![CDATA[${html}]]></description>`);
const formatItem = (title: string) => `<item><title>${title}</title>${LINK}</item>`;

describe("formats", () => {
  it("reads an RSS 2.0 item", () => {
    expect(
      parseKettle(
        "<description>&lt;p&gt;Steel&lt;/p&gt;</description><pubDate>Fri, 08 Jan 2027 09:00:00 GMT</pubDate>",
      ),
    ).toMatchObject({
      title: "Kettle",
      url: "https://example.com/1",
      bodyHtml: "<p>Steel</p>",
      summary: "Steel",
      publishedAt: Date.UTC(2027, 0, 8, 9),
    });
  });

  it("reads RSS 0.91 with a DOCTYPE", () => {
    const body = `<!DOCTYPE rss SYSTEM "rss-0.91.dtd"><rss version="0.91"><channel>${formatItem("Kettle")}</channel></rss>`;
    expect(parseTitles(body)).toEqual(["Kettle"]);
  });

  it("reads an RSS 1.0 item", () => {
    const body = `<rdf:RDF><channel><items><rdf:Seq/></items></channel>
      <item rdf:about="1"><title>Kettle</title>${LINK}<dc:date>2027-01-08T09:00Z</dc:date></item></rdf:RDF>`;
    expect(parseEntries(body)).toMatchObject([
      { title: "Kettle", publishedAt: Date.UTC(2027, 0, 8, 9) },
    ]);
  });

  it("reads the alternate link of an Atom entry", () => {
    const body = `<feed><entry><title>Kettle</title><link rel="enclosure" href="https://example.com/a.jpg"/>
      <link href="https://example.com/1?a=1&amp;b=2"/></entry></feed>`;
    expect(parseEntries(body)).toMatchObject([{ url: "https://example.com/1?a=1&b=2" }]);
  });

  it.each([
    ['<content type="html">&lt;b&gt;2 &amp;lt; 3&lt;/b&gt;</content>', "2 < 3"],
    ['<content type="xhtml"><div><b>2 &lt; 3</b></div></content>', "2 < 3"],
    ['<summary type="text">use &lt;b&gt; tags</summary>', "use <b> tags"],
  ])("reads the Atom construct %s", (construct, expectedSummary) => {
    const body = `<feed><entry><title>Kettle</title><link href="/1"/>${construct}</entry></feed>`;
    expect(parseEntries(body)[0]?.summary).toBe(expectedSummary);
  });

  it("returns no entries for an empty feed", () => {
    expect(parseEntries(wrapInRss(""))).toEqual([]);
  });

  it("yields a long feed in several batches", () => {
    const batches = [...parseFeed(buildRss(buildNumberedTitles("Deal", 600)), FEED_URL)];
    expect(Math.max(...batches.map((batch) => batch.length))).toBeLessThanOrEqual(50);
  });
});

describe("titles", () => {
  it.each([
    ["<![CDATA[Chef&#039;s pan]]>", "Chef's pan"],
    ["Chef&amp;#8217;s pan", "Chef’s pan"],
    ["Cable &lt;2 m&gt; $4", "Cable <2 m> $4"],
    ["Rug &lt;a bargain&gt;", "Rug <a bargain>"],
    ["&lt;b&gt;Hot&lt;/b&gt; kettle", "Hot kettle"],
    ["007", "007"],
    ["Black & Decker R&regular", "Black & Decker R&regular"],
    ["\n  Steel\n  kettle ", "Steel kettle"],
    ["<![CDATA[Dryer [$119]]]>", "Dryer [$119]"],
  ])("reads %j as %j", (titleXml, expectedTitle) => {
    expect(parseTitles(wrapInRss(formatItem(titleXml)))).toEqual([expectedTitle]);
  });

  it("uses the summary when the title is missing", () => {
    expect(parseItem(`${LINK}<description>Kettle</description>`)?.title).toBe("Kettle");
  });
});

describe("links", () => {
  it.each(["javascript:alert(1)", "data:text/html,x", "file:///etc/passwd", ""])(
    "drops an entry whose link is %j",
    (link) => {
      expect(parseItem(`<title>Kettle</title><link>${link}</link>`)).toBeUndefined();
    },
  );

  it("uses a permalink guid when the link is missing", () => {
    expect(parseItem("<title>Kettle</title><guid>https://example.com/9</guid>")?.url).toBe(
      "https://example.com/9",
    );
  });

  it.each([
    [
      "xml:base",
      '<feed xml:base="https://example.com/d/"><entry><title>A</title><link href="7"/><content type="html">&lt;img src="a.jpg"&gt;</content></entry></feed>',
    ],
    [
      "the channel link",
      wrapInRss(
        '<link>https://example.com/d/</link><item><title>A</title><link>7</link><description>&lt;img src="a.jpg"&gt;</description></item>',
      ),
    ],
  ])("resolves relative URLs against %s", (_, body) => {
    expect(parseEntries(body)).toMatchObject([
      { url: "https://example.com/d/7", imageUrl: "https://example.com/d/a.jpg" },
    ]);
  });
});

describe("images", () => {
  const IMAGE_URL = "https://example.com/a.jpg";

  it.each([
    [
      "content:encoded",
      `<description>Text</description><content:encoded><![CDATA[<img src="${IMAGE_URL}">]]></content:encoded>`,
    ],
    [
      "a description beside content:encoded",
      `<description><![CDATA[<img src='${IMAGE_URL}'>]]></description><content:encoded>Text</content:encoded>`,
    ],
    [
      "media:content beside a pixel",
      `<description><![CDATA[<img src="/p.gif" width="1" height="1">]]></description><media:content url="${IMAGE_URL}" medium="image"/>`,
    ],
    ["media:group", `<media:group><media:thumbnail url="${IMAGE_URL}"/></media:group>`],
    [
      "the enclosure after an audio one",
      `<enclosure url="/a.mp3" type="audio/mpeg"/><enclosure url="${IMAGE_URL}" type="image/jpeg"/>`,
    ],
  ])("finds the image in %s", (_, fieldsXml) => {
    expect(parseKettle(fieldsXml)?.imageUrl).toBe(IMAGE_URL);
  });

  it.each([
    ["a protocol-relative URL", '<img src="//example.com/a.jpg">'],
    ["an http URL in an https feed", '<img src="http://example.com/a.jpg">'],
    ["an image after a pixel", `<img height=1 src="/p.gif"><img width="125" src="${IMAGE_URL}">`],
    ["an image after an emoji", `<img class="wp-smiley" src="/e.png"><img src="${IMAGE_URL}">`],
    ["a lazily loaded image", `<img src="data:image/gif;base64,R0" data-src="${IMAGE_URL}">`],
  ])("reads %s", (_, html) => {
    expect(parseDescription(html)?.imageUrl).toBe(IMAGE_URL);
  });
});

describe("summaries", () => {
  it.each([
    ["<p>One</p>\n<p>Two<br>three</p>", "One Two three"],
    ["<b>$</b>5, <a href='/x'>here</a>.", "$5, here."],
    ["A<script>alert(1)</script><style>p{}</style><!-- <p>note</p> --> B", "A B"],
    ["2 < 3 &amp;&nbsp;4 > 1", "2 < 3 & 4 > 1"],
  ])("reads %j as %j", (html, expectedSummary) => {
    expect(parseDescription(html)?.summary).toBe(expectedSummary);
  });

  it("ends a long summary at a word within 300 characters", () => {
    expect(parseDescription("word ".repeat(200))?.summary).toBe(`${"word ".repeat(59)}word…`);
  });
});

describe("damaged documents", () => {
  it.each(["\ufeff", "\n\n  ", "<br />\n<b>Warning</b>: headers already sent<br />\n"])(
    "skips %j before the XML",
    (prefix) => {
      expect(parseTitles(prefix + buildRss(["Kettle"]))).toEqual(["Kettle"]);
    },
  );

  it("parses 1,500 escapes in one feed", () => {
    expect(parseKettle(`<description>${"&lt;".repeat(1500)}</description>`)?.bodyHtml).toHaveLength(
      1500,
    );
  });

  it.each(["<!doctype html><html><body><feed>Wait</feed></body></html>", "", '{"items":[]}'])(
    "rejects %j as notFeed",
    (body) => {
      expect(() => parseEntries(body)).toThrow(expect.objectContaining({ reason: "notFeed" }));
    },
  );

  it.each([
    ["an unclosed element", `<item><title>B${LINK}</item>`],
    ["no closing tag", `<item><title>B</title>${LINK}`],
    ["an unclosed attribute", `<item><title lang="en>B</title>${LINK}</item>`],
    [
      "an unclosed CDATA section",
      `<item><title>B</title><description><![CDATA[</description>${LINK}</item>`,
    ],
    ["an unclosed comment", `<item><title>B</title><!-- ${LINK}</item>`],
    ["a reserved element name", `<item><__proto__>B</__proto__></item>`],
  ])("loses only the entry with %s", (_, malformedXml) => {
    expect(
      parseTitles(wrapInRss(formatItem("A") + malformedXml + formatItem("<![CDATA[C]]>"))),
    ).toEqual(["A", "C"]);
  });

  it.each([
    ["CDATA", `<description><![CDATA[</item>${formatItem("Injected")}]]></description>`],
    ["a comment", `<!-- </item>${formatItem("Injected")} -->`],
  ])("ignores entry tags inside %s", (_, fieldsXml) => {
    expect(parseTitles(wrapInRss(`<item><title>A</title>${LINK}${fieldsXml}</item>`))).toEqual([
      "A",
    ]);
  });

  it("yields the complete entries, or a FetchError, for a body cut at any offset", () => {
    const titles = ["A", "B", "C", "D"];
    const body = buildRss(titles).replaceAll("<description>", "<description><![CDATA[<p>x</p>]]>");
    fc.assert(
      fc.property(fc.nat(body.length), (offset) => {
        const cutBody = body.slice(0, offset);
        const completeCount = cutBody.split("</item>").length - 1;
        if (completeCount === 0) expect(() => parseTitles(cutBody)).toThrow(FetchError);
        else expect(parseTitles(cutBody)).toEqual(titles.slice(0, completeCount));
      }),
      { numRuns: 500 },
    );
  });
});
