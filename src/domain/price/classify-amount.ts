import type { Amount } from "./find-amounts";

export type AmountRole =
  | "price"
  | "total"
  | "startingPrice"
  | "listPrice"
  | "discount"
  | "threshold"
  | "unitPrice"
  | "faceValue"
  | "addition"
  | "bound";

interface RoleRule {
  role: AmountRole;
  /** Matches the end of the lower-case text before the amount. */
  before?: RegExp;
  /** Matches the start of the lower-case text after the amount. */
  after?: RegExp;
}

const CONTEXT_LENGTH = 60;

/** The first matching rule decides. An amount that matches none is a price. */
const ROLE_RULES: RoleRule[] = [
  // "$35 - $3 coupon = $32"
  { role: "total", before: /=$/ },
  // "(Reg. $60)", "was $60"
  { role: "listPrice", before: /\b(reg|regular|regularly|orig|originally|normally|usually)\W*$/ },
  { role: "listPrice", before: /\b(was|list|msrp|retail|worth|down from|instead of)\W*$/ },
  { role: "listPrice", before: /\b(reg\.?|regular|list|retail|original) price\W*$/ },
  // "to $25 from $32"
  { role: "listPrice", before: /\$[\d,.]+ from$/ },
  // "($449 value)", "$100 for $85", "$60, now $45"
  { role: "listPrice", after: /^\+? (value|worth)\b|^,? (for|now|->|→) (only |just )?\$/ },
  // "save $20", "$20 off", "down 21% ($6.76)"
  { role: "discount", before: /\b(save|saves|saving|savings of|extra|additional|by|earn|win)$/ },
  { role: "discount", after: /^\+? ?(off|coupon|back|less|price drop|price cut)\b/ },
  { role: "discount", before: /\bsave (nearly|almost|about|another)$|, get$/ },
  { role: "discount", after: /^ (cheaper|lower|de rabais)\b/ },
  { role: "discount", before: /\bdown [\d.]+% \($/ },
  // "orders over $35", "free shipping w/ $35", "$10 off $35", "$35+"
  { role: "threshold", before: /(\b(over|orders?|of|spend|min|minimum|on|with)|w\/|\$\d+ off)$/ },
  {
    role: "threshold",
    after: /^\+(?! ?(free|fs|tax|ship))|^ (or more|purchase|order|spend|min)\b/,
  },
  // "under $15", "$170-$370"
  { role: "bound", before: /\b(under|below|less than|up to|as much as)$|\$[\d,.]+( to|[-–])$/ },
  { role: "bound", after: /^[-–]\$?\d|^ to \$|^ (or|and|&) (less|under|up)\b|^ deals\b/ },
  // "just $5 each" is the price of one item; "($0.66 per bar)" is a share of the price.
  { role: "price", before: /(?<!from )\b(just|only)$/ },
  { role: "unitPrice", after: /^ ?(each|ea\b|per\b(?! person)|a pop|apiece|\/ ?[a-z])/ },
  { role: "unitPrice", before: /\b\d ?x$/ },
  // "from $22"
  { role: "startingPrice", before: /\b(from|starting at|starts? at|as low as)( just| only)?$/ },
  // "+ $20 GC", "$6 shipping"
  { role: "addition", before: /( \+|\b(plus|incl\.?|including|bonus|free))$/ },
  { role: "addition", after: /^ (flat.rate )?(shipping|s&h|s\/h|fee)\b(?! is)/ },
  // "$30 after store cash" is a price, so this precedes the rules that look several words ahead.
  { role: "price", after: /^ (after|with|at|on|and|plus|when|shipped|free)\b/ },
  // "$50 holiday savings"
  { role: "discount", after: /^( [a-z-]+){0,2} (savings?|discount|rebate)\b/ },
  // "$40 cinema gift card", "gift card ($40)", "$10 store credit"
  { role: "faceValue", after: /^( [a-z&][\w'’.&-]*){0,5} e?-?(gift ?cards?|gcs?|vouchers?)\b/ },
  { role: "faceValue", before: /\bgift cards? \($/ },
  { role: "faceValue", after: /^( [a-z][\w'’.]*){0,2} (credits?|cash|cashback|rewards?|bonus)\b/ },
];

/** Decides what `amount` means from the words around it in `text`. */
export function classifyAmount(amount: Amount, text: string): AmountRole {
  const before = text.slice(0, amount.start).slice(-CONTEXT_LENGTH).trimEnd().toLowerCase();
  const after = text.slice(amount.end, amount.end + CONTEXT_LENGTH).toLowerCase();
  const matchingRule = ROLE_RULES.find(
    (rule) => rule.before?.test(before) || rule.after?.test(after),
  );
  return matchingRule?.role ?? "price";
}
