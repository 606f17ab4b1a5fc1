import type { IsoTime, Named } from "./common";
import { idField, nameField, pageQuerySchema, wholeNumberField, yup } from "./fields";

export const depotLimits = {
  descriptionLength: 1000,
  price: 1_000_000,
  stock: 1_000_000,
  quantity: 999,
  lines: 100,
} as const;

export const depotErrors = {
  out_of_stock: [409, "Out of stock"],
  price_changed: [409, "A price has changed since you put the item in your cart. Nothing was charged."],
  item_unavailable: [409, "An item in your cart is no longer offered. Nothing was charged."],
  order_settled: [409, "This order has already been fulfilled or cancelled."],
} as const;

export interface DepotItem extends Named {
  orgId: string;
  description: string;
  localDescription: string;
  /** A path on this server where a picture was uploaded. */
  imageUrl: string | null;
  priceCoins: number;
  stock: number;
  archived: boolean;
}

/** POST /admin/items → DepotItem */
export const itemSchema = yup.object({
  name: nameField.required(),
  description: yup.string().trim().max(depotLimits.descriptionLength),
  imageUrl: yup.string().max(2000).nullable(),
  priceCoins: wholeNumberField(0, depotLimits.price).required(),
  stock: wholeNumberField(0, depotLimits.stock).required(),
  archived: yup.boolean(),
});
export type NewItem = yup.InferType<typeof itemSchema>;

/** PATCH /admin/items/:id → DepotItem */
export const itemChangeSchema = itemSchema.partial().shape({ name: nameField.min(1) });

/** POST /orders → Order. A line that names the price the buyer saw is refused if the price is now another. */
export const checkoutSchema = yup.object({
  clientId: idField.required(),
  lines: yup
    .array(
      yup
        .object({
          itemId: idField.required(),
          qty: wholeNumberField(1, depotLimits.quantity).required(),
          priceCoins: wholeNumberField(0, depotLimits.price),
        })
        .required(),
    )
    .min(1)
    .max(depotLimits.lines)
    .required(),
});
export type Checkout = yup.InferType<typeof checkoutSchema>;

export const orderStatuses = ["placed", "fulfilled", "cancelled"] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** GET /admin/orders → Page<Order> */
export const orderQuerySchema = pageQuerySchema.shape({ status: yup.string().oneOf(orderStatuses) });

/** PATCH /admin/orders/:id → Order */
export const settleOrderSchema = yup.object({
  status: yup
    .string()
    .oneOf(["fulfilled", "cancelled"] as const)
    .required(),
});

export interface OrderLine {
  itemId: string;
  qty: number;
  /** For one, when it was bought. */
  priceCoins: number;
}

export interface Order {
  id: string;
  /** Counts up within the organization. */
  number: number;
  userId: string;
  userName: string;
  locationId: string | null;
  lines: (OrderLine & { localName: string })[];
  totalCoins: number;
  status: OrderStatus;
  createdAt: IsoTime;
}
