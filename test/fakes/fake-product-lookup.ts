import type { ProductLookup, ProductResult } from "@/models/product";

const KETTLE: ProductResult = {
  code: "0012345678905",
  title: "Steel Kettle",
  imageUrl: null,
  priceCents: 4999,
  currency: "USD",
  detailUrl: "https://market.example/kettle",
};

/** A marketplace with one product. */
export class FakeProductLookup implements ProductLookup {
  async byCode(code: string): Promise<ProductResult[]> {
    return code === KETTLE.code ? [KETTLE] : [];
  }

  async byText(text: string): Promise<ProductResult[]> {
    return KETTLE.title.toLowerCase().includes(text.toLowerCase()) ? [KETTLE] : [];
  }
}
