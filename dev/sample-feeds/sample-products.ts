/** A name, a Fluent emoji as its picture, a list price in dollars, and "|"-separated variants. */
type ProductRow = [name: string, emoji: string, listPrice: number, variants: string];

interface Category {
  brands: string[];
  merchants: { US: string[]; CA: string[] };
  features: string[];
  products: ProductRow[];
}

/** Every brand and product is invented. */
const CATEGORIES: Category[] = [
  {
    brands: ["Auralis", "Nordvik", "Kestrel", "Lumio", "Voltaic"],
    merchants: { US: ["Best Buy", "Amazon", "Walmart", "Newegg"], CA: ["Costco", "Best Buy"] },
    features: ["Two-year warranty", "Cables in the box", "Free returns for 30 days"],
    products: [
      ["QuietAir Wireless Noise Cancelling Headphones", "headphone", 349, "Silver|Black|Sand"],
      ["OLED evo 4K Smart TV", "television", 1799, '65"|55"|77"'],
      ["Wireless Game Controller", "video-game", 65, "Astral Purple|Carbon|Ice Blue"],
      ['Slimbook 14" Laptop, 16 GB Memory', "laptop", 999, "256 GB|512 GB|1 TB"],
      ["Instant Camera Bundle with 20 Sheets of Film", "camera", 119, "Graphite|Mint|Clay"],
      ["Unlocked 5G Phone with AT&T SIM Kit", "mobile-phone", 699, "128 GB|256 GB|512 GB"],
      ["QHD 165 Hz IPS Monitor", "desktop-computer", 329, '27"|32"|24"'],
      ["GPS Fitness Watch", "watch", 249, "41 mm|45 mm|49 mm"],
      ["Low-Profile Mechanical Keyboard", "keyboard", 129, "Tactile|Linear|Clicky"],
      ["Silent Wireless Mouse", "computer-mouse", 45, "White|Slate|Rose"],
      ["3-Port USB-C Wall Charger", "electric-plug", 49, "65 W|100 W|45 W"],
      ["Magnetic Power Bank", "battery", 59, "10,000 mAh|5,000 mAh|20,000 mAh"],
      ["Mini-LED 144 Hz Google TV", "television", 799, '55"|65"|75"'],
      ["Wi-Fi Laser Printer", "printer", 229, "Mono|Duplex|Colour"],
      ["USB Podcast Microphone", "studio-microphone", 139, "Desk Stand|Boom Arm|Travel Kit"],
      ["Waterproof Bluetooth Speaker", "speaker-high-volume", 99, "Charcoal|Teal|Coral"],
      ["Portable 1080p Projector", "film-projector", 399, "300 Lumens|500 Lumens|700 Lumens"],
      ["Indoor HDTV Antenna", "satellite-antenna", 39, "50-Mile|80-Mile|120-Mile"],
    ],
  },
  {
    brands: ["Hearthwell", "Marlowe", "Juniper & Oak", "Copperline", "Solvang"],
    merchants: { US: ["Target", "Amazon", "Costco", "Woot"], CA: ["Canadian Tire", "Walmart"] },
    features: ["Easy to clean", "Five-year warranty", "Same-day store pickup"],
    products: [
      ["Electric Pour-Over Kettle", "teapot", 149, "Berry|Matte Black|Steel"],
      ["Pre-Seasoned Cast Iron Skillet", "cooking", 45, '12"|10"|15"'],
      ["Forged Chef’s Knife", "kitchen-knife", 89, '8"|6"|10"'],
      ["Three-Seat Velvet Sofa", "couch-and-lamp", 1299, "Indigo|Moss|Rust"],
      ["Hybrid Memory Foam Mattress", "bed", 899, "Queen|King|Twin"],
      ["Café Blend Whole Bean Coffee, 2 lb", "hot-beverage", 32, "Medium|Dark|Decaf"],
      ["Solid Oak Dining Chair", "chair", 179, "Natural|Walnut|Ebony"],
      ["Live Monstera in Ceramic Pot", "potted-plant", 55, "Small|Medium|Large"],
      ["Soy Wax Candle, 60-Hour Burn", "candle", 28, "Cedar|Fig|Linen"],
      ["Stoneware Dinner Set", "fork-and-knife-with-plate", 120, "16-Piece|12-Piece|24-Piece"],
      ["Sunrise Alarm Clock", "alarm-clock", 69, "Red|White|Birch"],
      ["Woven Laundry Basket", "basket", 42, "40 L|60 L|80 L"],
      ["Arched Wall Mirror", "mirror", 159, "Brass|Black|Nickel"],
      ["Crystal Wine Glasses", "wine-glass", 64, "Set of 4|Set of 6|Set of 8"],
    ],
  },
  {
    brands: ["Ridgeway", "Fernhill", "Strada", "Tamarack", "Alder"],
    merchants: { US: ["REI", "Macy's", "Kohl's", "Amazon"], CA: ["MEC", "Sport Chek"] },
    features: ["Most sizes in stock", "Recycled materials", "Free exchanges"],
    products: [
      ["Cushioned Road Running Shoes", "running-shoe", 140, "Women’s|Men’s|Wide Fit"],
      ["Waterproof Leather Hiking Boots", "hiking-boot", 189, "Men’s|Women’s|Kids’"],
      ["Wool Blend Winter Coat", "coat", 260, "Camel|Navy|Grey"],
      ["Commuter Backpack with Laptop Sleeve", "backpack", 95, "22 L|28 L|35 L"],
      ["Three-Season Dome Tent", "tent", 279, "2-Person|4-Person|6-Person"],
      ["Aluminium City Bike", "bicycle", 649, "7-Speed|9-Speed|Belt Drive"],
      ["Polarized Sunglasses", "sunglasses", 110, "Black|Tortoise|Clear"],
      ["Hardside Spinner Suitcase", "luggage", 220, "Carry-On|Medium|Large"],
      ["Merino Crew Socks", "socks", 36, "3-Pack|6-Pack|2-Pack"],
      ["Touchscreen Fleece Gloves", "gloves", 34, "Small|Medium|Large"],
      ["All-Mountain Skis with Bindings", "skis", 599, "164 cm|172 cm|180 cm"],
      ["Stretch Straight-Leg Jeans", "jeans", 79, "Indigo|Stonewash|Black"],
      ["Recreational Ice Skates", "ice-skate", 115, "Adult|Junior|Youth"],
    ],
  },
  {
    brands: ["Ironbark", "Torqmate", "Granite Peak", "Halden", "Forgeworks"],
    merchants: { US: ["Home Depot", "Lowe's", "Amazon"], CA: ["Home Depot", "Canadian Tire"] },
    features: ["Lifetime warranty", "Rust-resistant finish", "Also in stores"],
    products: [
      ["Mechanic’s Tool Set with Case", "toolbox", 199, "168-Piece|230-Piece|92-Piece"],
      ["Full-Motion TV Wall Mount", "wrench", 59, 'up to 80"|up to 65"|up to 55"'],
      ["Rechargeable LED Flashlight", "flashlight", 48, "1,200 Lumens|2,000 Lumens|800 Lumens"],
      ["Telescoping Ladder", "ladder", 219, "12 ft|16 ft|20 ft"],
      ["Precision Screwdriver Kit", "screwdriver", 35, "48 Bits|64 Bits|24 Bits"],
      ["Fingerprint Smart Lock", "locked-with-key", 179, "Nickel|Bronze|Black"],
      ["Home Fire Extinguisher", "fire-extinguisher", 44, "2-Pack|Single|4-Pack"],
    ],
  },
  {
    brands: ["Pipkin", "Brightwood", "Tumbleton", "Maple Lane", "Orbit"],
    merchants: { US: ["Walmart", "Target", "Amazon"], CA: ["Amazon", "London Drugs"] },
    features: ["Gift wrap available", "Plastic-free packaging", "Limit of two per order"],
    products: [
      ["1,000-Piece Jigsaw Puzzle", "puzzle-piece", 24, "Harbour|Night Sky|Wildflowers"],
      ["Giant Plush Teddy Bear", "teddy-bear", 49, "Honey|Cocoa|Cream"],
      ["Electric Guitar Starter Pack", "guitar", 299, "Cherry|Sunburst|Left-Handed"],
      ["Refractor Telescope with Tripod", "telescope", 189, "80 mm|70 mm|102 mm"],
      ["Maple Cruiser Skateboard", "skateboard", 89, '28"|31"|22"'],
      ["Digital Piano with Weighted Keys", "musical-keyboard", 499, "88 Keys|76 Keys|61 Keys"],
      ["Watercolour Paint Set", "artist-palette", 38, "36 Colours|24 Colours|48 Colours"],
      ["Programmable Robot Kit", "robot", 129, "Starter|Explorer|Inventor"],
      ["Wooden Train Set", "locomotive", 75, "60-Piece|100-Piece|35-Piece"],
    ],
  },
];

export const SAMPLE_PRODUCTS = CATEGORIES.flatMap(({ products, ...category }) =>
  products.map(([name, emoji, listPrice, variants]) => ({
    ...category,
    name,
    emoji,
    listPrice,
    variants: variants.split("|"),
  })),
);
