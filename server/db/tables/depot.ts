import type { OrderStatus } from "@business-messaging/contract";
import type { Flag, Json } from "../columns";

export interface DepotTables {
  items: {
    id: string;
    orgId: string;
    name: string;
    nameLang: string;
    description: string;
    descriptionLang: string;
    /** An uploaded picture, which takes the place of `imageUrl`. */
    imageId: string | null;
    imageUrl: string | null;
    priceCoins: number;
    stock: number;
    archived: Flag;
  };
  orders: {
    id: string;
    orgId: string;
    number: number;
    userId: string;
    clientId: string;
    lines: Json;
    totalCoins: number;
    status: OrderStatus;
    createdAt: number;
  };
  orderCounters: { orgId: string; lastNumber: number };
}
