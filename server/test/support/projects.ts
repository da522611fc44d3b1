import type { Client } from "./client.ts";

interface Item {
  listingId: string;
  start?: string;
  end?: string;
  pickupTime?: string;
  returnTime?: string;
  deliveryLabel?: string;
  deliveryZip?: string;
  deliveryAddress?: string;
}

/** Makes a project of these items, each for Jun 3–5 unless it says otherwise. Gives the project, priced. */
export async function fillCart(renter: Client, items: Item[], name = "Weekend job") {
  let project = await renter.post("/projects", { name });
  for (const item of items) {
    project = await renter.post(`/projects/${project.id}/items`, { start: "2027-06-03", end: "2027-06-05", ...item });
  }
  return project;
}
