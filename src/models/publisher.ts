/** How one publisher's feeds differ from plain RSS or Atom. */
export interface PublisherDialect {
  /** Matches a URL without scheme or "www."; group 1 is the post number. */
  postNumberPattern?: RegExp;
  /** Element whose text is the image URL. */
  imageElement?: string;
  /** Element whose text is the exact price, where the title rounds it. */
  priceElement?: string;
  /** Matches the phrase of the summary that states the price, for titles without one. */
  pricePhrasePattern?: RegExp;
  /** The merchant of every deal. */
  merchant?: string;
  /** Element whose text is the merchant. */
  merchantElement?: string;
  /** Matches the merchant tag of a title; group 1 is the merchant. */
  merchantTagPattern?: RegExp;
  /** Matches an attribute in the body; group 1 is the merchant's slug. */
  merchantSlugPattern?: RegExp;
  /** Titles are sentences, which would not read well without their price. */
  hasSentenceTitles?: boolean;
  /** Applied in order to the body, to remove boilerplate and convert markup to HTML. */
  bodyReplacements?: [pattern: RegExp, replacement: string][];
}
