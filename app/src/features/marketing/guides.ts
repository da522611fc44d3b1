export interface Guide {
  slug: string;
  icon: string;
  title: string;
  steps: [heading: string, advice: string][];
}

export const GUIDES: Guide[] = [
  {
    slug: "photos",
    icon: "camera-outline",
    title: "Photos that get booked",
    steps: [
      [
        "Lead with the whole item",
        "Wash it, take it outside in soft light, and shoot it from a front corner. The first photo is the one in search.",
      ],
      [
        "Show what people would ask",
        "The hitch and plug, the controls, the rating plate, and everything that comes with it.",
      ],
      ["Show the wear", "A scratch in the listing builds trust, and it settles arguments at the return."],
      [
        "Keep private things out",
        "Check for house numbers and license plates. The place where a photo was taken is removed for you.",
      ],
    ],
  },
  {
    slug: "rates",
    icon: "tag-outline",
    title: "Setting your rates",
    steps: [
      [
        "Start from the market",
        "Suggest price, in the listing editor, shows what similar items nearby charge and how booked they are.",
      ],
      [
        "Offer a week",
        "A weekly rate of about four days brings longer rentals and fewer handovers. Renters always get the cheapest mix.",
      ],
      ["Charge for delivery properly", "Count four trips, not two: out and back at the start, and again at the end."],
      [
        "Read the numbers",
        "Many views and no bookings points to the price or the deposit. Few views points to the title or the first photo.",
      ],
    ],
  },
  {
    slug: "neighbors",
    icon: "bullhorn-outline",
    title: "Finding your first renters",
    steps: [
      [
        "Put your code on the equipment",
        "A trailer in a driveway is an advertisement. Print the QR code and put it where the neighbors will see it.",
      ],
      ["Go where projects start", "Ask to leave a flyer at the lumber yard, the garden center or the boat ramp."],
      [
        "Be early for the season",
        "Feature tillers in late winter, kayaks and canopies in spring, and generators before the storms.",
      ],
      ["Answer fast", "A request lapses after 24 hours, and most people book whoever replies first."],
    ],
  },
  {
    slug: "handover",
    icon: "handshake-outline",
    title: "A handover that earns five stars",
    steps: [
      ["Have it ready", "Fueled or charged, clean, and with the straps, bits or cables that the job needs."],
      ["Let them try it", "Show them once, then watch them start, stop or hitch it themselves."],
      [
        "Take photos both times",
        "Add them when you mark the handover and the return. Support compares them if you file a claim.",
      ],
      ["Leave a review", "Renters who get one usually write one back."],
    ],
  },
];
