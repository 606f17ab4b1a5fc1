export const depotErrors = {
  out_of_stock: [409, "Out of stock"],
  insufficient_coins: [409, "Insufficient coins"],
} as const;
